import { createLogin } from '@/dev/fixtures/accountFixture';
import { getAdminContext } from '@/dev/fixtures/adminContext';
import { TEST_LOGINS, TEST_PASSWORD } from '@/dev/seed/testLogins';

import { test } from '../support/screenshotTest';

test('signing in, registering and waiting for the centre', async ({ phone, recorder, t }) => {
  await recorder.captureScreen('sign-in');
  await phone.fillField(t('account.fields.email'), 'nobody@example.com');
  await phone.fillField(t('account.fields.password'), 'wrong password');
  await phone.tapButton(t('account.signIn.submit'));
  await recorder.captureScreen('sign-in-refused', t('errors.invalidCredentials'));

  await phone.tapButton(t('account.signIn.forgotPassword'));
  await recorder.captureScreen('password-reset');
  await phone.tapButton(t('account.passwordReset.submit'));
  await recorder.captureScreen('password-reset-sent', t('account.passwordReset.sentTitle'));
  await phone.tapButton(t('account.passwordReset.backToSignIn'));

  await phone.tapButton(t('account.signIn.register'));
  await recorder.captureScreen('register');
  await phone.tapButton(t('account.register.submit'));
  await recorder.captureScreen('register-invalid', t('validation.required'));

  const { auth } = getAdminContext();
  const unregisteredUser = await auth.createUser(createLogin({ password: TEST_PASSWORD }));
  await phone.switchAccount(unregisteredUser.email);
  await recorder.captureScreen('register-unfinished', t('account.resume.title'));

  await phone.switchAccount(TEST_LOGINS.rejected);
  await auth.deleteUser(unregisteredUser.uid);
  await recorder.captureScreen('rejected', t('account.rejected.deskStep'));
  await phone.switchAccount(TEST_LOGINS.pending);
  await recorder.captureScreen('pending', t('account.registrationCode.title'));
  await phone.updateSettings({ networkMode: 'refuse' });
  await recorder.captureSection('pending-offline', t('account.offline'));
});
