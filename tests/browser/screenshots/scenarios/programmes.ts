import { TEST_LOGINS } from '@/dev/seed/testLogins';

import { test } from '../support/screenshotTest';

test('programmes and the exercise library', async ({ phone, recorder, t }) => {
  await phone.switchAccount(TEST_LOGINS.staff);
  await phone.selectTab(t('navigation.programmes'));
  await recorder.captureScreen('list', 'Giulia Rinaldi');
  await phone.tapRow('Giulia Rinaldi');
  await recorder.captureScreen('editor', 'Back squat');
  await phone.navigateBack();

  await phone.tapRow(t('exercises.library.title'));
  await recorder.captureScreen('library', 'Back squat');
  await phone.tapRow('Back squat');
  await recorder.captureScreen('exercise-editor', t('exercises.editor.editTitle'));
  await phone.navigateBack();
  await phone.selectTab(t('exercises.library.archived'));
  await recorder.captureScreen('library-archived');
  await phone.navigateBack();

  await phone.tapButton(t('programmes.new'));
  await phone.waitForText('Anna Marino');
  await recorder.captureFrame('member-picker');
  await phone.tapRow('Alice Colombo');
  await recorder.captureScreen('new-programme', t('programmes.day.emptyMessage'));
});
