import { TEST_LOGINS } from '@/dev/seed/testLogins';

import { test } from '../support/screenshotTest';

test('logging a workout', async ({ phone, recorder, t }) => {
  const setName = t('workout.set.name', { exerciseName: 'Back squat', setNumber: 2 });
  await phone.switchAccount(TEST_LOGINS.member);
  await phone.selectTab(t('navigation.training'));
  await phone.selectTab(/Legs/);
  await phone.waitUntilLoaded();
  await phone.tapButton(t('training.startSession'));
  await phone.page.getByRole('checkbox').first().click();
  await phone.fillField(t('workout.set.load', { setName }), '70');
  await phone.page.getByRole('checkbox', { name: setName }).click();
  await recorder.captureScreen('resting');
  await phone.tapButton(t('workout.exerciseMenu.label', { exerciseName: 'Back squat' }));
  await recorder.captureScreen('exercise-menu', t('workout.exerciseMenu.showDetail'));
  await phone.closeModal();

  await phone.updateSettings({ networkMode: 'refuse' });
  await phone.fillField(t('workout.set.reps', { setName }), '');
  await phone.tapButton(t('common.save'));
  await recorder.captureScreen('incomplete-sets', t('workout.incompleteSetsDialog.message'));
  await phone.tapButton(t('workout.incompleteSetsDialog.count_other'));
  await recorder.captureToast('invalid-set', t('workout.issues.invalidSet'));
  await phone.fillField(t('workout.set.reps', { setName }), '8');
  await recorder.captureSection('date-and-note', t('workout.discard'));
  await phone.navigateBack();
  await recorder.captureScreen('resume', t('training.draft.resume'));

  await phone.tapButton(t('training.draft.resume'));
  await phone.tapButton(t('common.save'));
  await phone.tapButton(t('workout.incompleteSetsDialog.count_other'));
  await recorder.captureScreen('summary', t('diary.summary.saved'));
});
