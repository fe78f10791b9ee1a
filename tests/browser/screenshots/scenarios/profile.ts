import { TEST_LOGINS } from '@/dev/seed/testLogins';

import { test } from '../support/screenshotTest';

test('the profile and the hands-free settings', async ({ phone, recorder, t }) => {
  await phone.switchAccount(TEST_LOGINS.member);
  await phone.tapButton(t('voice.button'));
  await recorder.captureScreen('voice-consent', t('voice.activation.title'));
  await phone.tapButton(t('voice.activation.confirm'));
  await recorder.captureScreen('listening', t('voice.listening'));
  await phone.closeModal();
  await phone.page.getByRole('alert').waitFor({ state: 'hidden' });

  await phone.selectTab(t('navigation.profile'));
  await recorder.captureScreen('profile');
  await recorder.captureSection('profile-account', t('account.deletion.action'));
  await phone.tapRow(t('profile.export.title'));
  await recorder.captureScreen('export', t('profile.export.message'));
  await phone.closeModal();
  await phone.tapRow(t('account.deletion.action'));
  await recorder.captureScreen('delete-account', t('account.deletion.title'));
  await phone.closeModal();
  await phone.tapRow(t('devices.disable.current.label'));
  await recorder.captureScreen('disable-phone', t('devices.disable.current.title'));
  await phone.closeModal();
  await phone.tapButton(t('profile.edit.title'));
  await recorder.captureScreen('edit-profile', t('profile.photo.library'));
  await phone.closeModal();

  await phone.tapRow(t('headset.trigger.title'));
  await recorder.captureScreen('headset-trigger');
  await phone.page.getByRole('radio', { name: t('headset.trigger.assistant.title') }).click();
  await recorder.captureSection('assistant-instructions', t('headset.instructions.linkHint'));
  await phone.page.getByRole('radio', { name: t('headset.trigger.button.title') }).click();
  await phone.navigateBack();
  await phone.selectTab(t('navigation.badge'));
  await recorder.captureSection('headset-active', t('headset.status.active'));
});
