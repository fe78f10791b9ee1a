import { TEST_LOGINS } from '@/dev/seed/testLogins';

import { test } from '../support/screenshotTest';

const BLUETOOTH_STATUSES = [
  'permissionUndetermined',
  'permissionDenied',
  'poweredOff',
  'locationDisabled',
  'unsupported',
] as const;

test('a badge that cannot open the door', async ({ phone, recorder, t }) => {
  await phone.switchAccount(TEST_LOGINS.newPhone);
  await recorder.captureScreen('phone-pending', t('badge.availability.activationPending.message'));
  await phone.switchAccount(TEST_LOGINS.disabledPhone);
  await recorder.captureScreen('phone-disabled', t('badge.availability.deviceDisabled.message'));
  await phone.tapButton(t('badge.open'));
  await recorder.captureToast('open-refused', t('errors.deviceDisabled'));
  await phone.refuseCallable('registerDevice', 'recentSignInRequired');
  await phone.tapButton(t('account.deviceSetup.submit'));
  await recorder.captureScreen('password-prompt', t('account.passwordPrompt.title'));
  await phone.switchAccount(TEST_LOGINS.suspended);
  await recorder.captureScreen('suspended', t('badge.availability.memberSuspended.title'));

  await phone.switchAccount(TEST_LOGINS.newMember);
  for (const bluetoothStatus of BLUETOOTH_STATUSES) {
    await phone.updateSettings({ bluetoothStatus });
    await recorder.captureScreen(bluetoothStatus, t(`badge.bluetooth.${bluetoothStatus}.title`));
  }
});
