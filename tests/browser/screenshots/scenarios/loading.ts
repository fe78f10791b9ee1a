import { TEST_LOGINS } from '@/dev/seed/testLogins';

import { test } from '../support/screenshotTest';

const TABS_BY_LOGIN = {
  member: ['lessons', 'training', 'progress'],
  staff: ['members', 'timetable', 'programmes', 'centre'],
} as const;

test('first loads that hang and then fail', async ({ phone, recorder, t }) => {
  for (const [loginName, tabNames] of Object.entries(TABS_BY_LOGIN)) {
    await phone.updateSettings({ networkMode: 'forward' });
    await phone.switchAccount(TEST_LOGINS[loginName]);
    await phone.waitForText(t(`navigation.${tabNames[1]}`));
    await phone.waitUntilLoaded();

    await phone.updateSettings({ networkMode: 'hang' });
    for (const tabName of tabNames) {
      await phone.selectTab(t(`navigation.${tabName}`));
      await recorder.captureFrame(`${tabName}-loading`);
    }

    await phone.updateSettings({ networkMode: 'refuse' });
    for (const tabName of tabNames) {
      await phone.selectTab(t(`navigation.${tabName}`));
      await recorder.captureScreen(`${tabName}-failed`);
    }
  }
});
