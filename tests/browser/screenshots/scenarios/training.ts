import { TEST_LOGINS } from '@/dev/seed/testLogins';

import { test } from '../support/screenshotTest';

test('the programme, an exercise and the diary', async ({ phone, recorder, t }) => {
  await phone.switchAccount(TEST_LOGINS.member);
  await phone.selectTab(t('navigation.training'));
  await phone.selectTab(/Legs/);
  await recorder.captureScreen('programme', 'Back squat');
  await phone.tapRow('Back squat');
  await recorder.captureScreen('exercise', t('exercises.detail.cues'));
  await recorder.captureSection('exercise-history', t('exercises.detail.history'));
  await phone.navigateBack();
  await recorder.captureSection('exercises', 'Glute bridge');
  await phone.tapButton(t('common.seeAll'));
  await recorder.captureScreen('diary', t('diary.historyTitle'));
  await phone.tapButton(t('common.previousMonth'));
  await phone.tapRow(/\d\skg/);
  await recorder.captureScreen('past-workout', t('diary.summary.delete'));

  await phone.switchAccount(TEST_LOGINS.newMember);
  await recorder.captureSection('no-visits', t('visits.empty.history.title'));
  await phone.selectTab(t('navigation.training'));
  await recorder.captureScreen('no-programme', t('training.noProgramme.title'));
  await phone.tapButton(t('training.startFreeWorkout'));
  await recorder.captureScreen('free-workout', t('workout.empty.title'));
  await phone.tapButton(t('workout.addExercise'));
  await recorder.captureScreen('exercise-picker', 'Back squat');
});
