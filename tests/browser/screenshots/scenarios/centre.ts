import { TEST_LOGINS } from '@/dev/seed/testLogins';

import { test } from '../support/screenshotTest';

test('entries, readers, staff and settings', async ({ phone, recorder, t }) => {
  await phone.switchAccount(TEST_LOGINS.staff);
  await phone.selectTab(t('navigation.centre'));
  await recorder.captureScreen('overview');
  await recorder.captureSection('management', t('centre.settings.title'));

  await phone.tapRow(t('centre.readers.title'));
  await recorder.captureScreen('readers', 'Reception clock');
  await phone.navigateBack();

  await phone.tapRow(t('centre.staff.title'));
  await recorder.captureScreen('staff', 'coach@example.com');
  await phone.tapButton(t('centre.staff.add'));
  await recorder.captureScreen('new-staff', t('centre.staff.submit'));
  await phone.navigateBack();
  await phone.navigateBack();

  await phone.tapRow(t('centre.settings.title'));
  await recorder.captureScreen('settings', t('centre.settings.bookingTitle'));
  await phone.tapRow(t('centre.timezone.label'));
  await recorder.captureScreen('timezone-picker');
});
