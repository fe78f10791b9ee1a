import { TEST_LOGINS } from '@/dev/seed/testLogins';

import { test } from '../support/screenshotTest';

test('registrations and members', async ({ phone, recorder, t }) => {
  await phone.switchAccount(TEST_LOGINS.staff);
  await phone.tapRow('Luca Bianchi');
  await phone.fillField(t('members.registrations.cardNumberLabel'), '0048 2391');
  await recorder.captureScreen('registrations', 'Niccolò Ferri');
  await recorder.captureSection('new-phones', 'Niccolò Ferri');

  await phone.selectTab(t('navigation.members'));
  await phone.waitForText('Alice Colombo');
  await recorder.captureFrame('list');
  await phone.fillField(t('members.search.searchLabel'), 'zzz');
  await recorder.captureScreen('no-results', t('members.search.noResultsTitle'));
  await phone.fillField(t('members.search.searchLabel'), 'giulia');
  await phone.tapRow('Giulia Rinaldi');
  await recorder.captureScreen('record', 'Pixel 9');
  await recorder.captureSection('record-visits', t('members.record.recentPresences'));
  await phone.tapButton(t('members.record.actions'));
  await phone.tapRow(t('members.cardCorrection.title'));
  await recorder.captureScreen('card-correction', t('common.save'));
  await phone.closeModal();
  await phone.navigateBack();

  await phone.fillField(t('members.search.searchLabel'), 'niccolo');
  await phone.tapRow('Niccolò Ferri');
  await recorder.captureSection('record-new-phone', t('members.devices.compareCode'));
});
