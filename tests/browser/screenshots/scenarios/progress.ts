import { TEST_LOGINS } from '@/dev/seed/testLogins';

import { test } from '../support/screenshotTest';

test('charts and measurements', async ({ phone, recorder, t }) => {
  await phone.switchAccount(TEST_LOGINS.newMember);
  await phone.selectTab(t('navigation.progress'));
  await recorder.captureScreen('empty', t('progress.empty.title'));

  await phone.switchAccount(TEST_LOGINS.member);
  await phone.waitForText(t('badge.greeting', { name: 'Giulia' }));
  await phone.selectTab(t('navigation.progress'));
  await recorder.captureScreen('overview', t('progress.weekly.volume.title'));
  await recorder.captureSection('weekly-tiles', t('progress.weekly.volume.title'));
  await phone.tapRow(t('progress.weekly.volume.title'));
  await recorder.captureScreen('weekly-volume', t('common.done'));
  await phone.closeModal();

  await phone.updateSettings({ networkMode: 'refuse' });
  await phone.tapButton(t('progress.addMeasurement'));
  const fields = phone.page.getByRole('dialog').getByRole('textbox');
  await fields.nth(0).fill('80');
  await fields.nth(1).fill('50');
  await fields.nth(2).fill('40');
  await phone.tapButton(t('common.save'));
  await recorder.captureScreen('measurement-invalid');
  await fields.nth(2).fill('16');
  await phone.tapButton(t('common.save'));
  await recorder.captureSection('measurement-not-synced', t('common.syncStatus.pending'));
});
