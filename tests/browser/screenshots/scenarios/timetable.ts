import { TEST_LOGINS } from '@/dev/seed/testLogins';

import { selectWeekday, TUESDAY_INDEX } from '../support/lessonSteps';
import { test } from '../support/screenshotTest';

test('the timetable, a past roster and the lesson editor', async ({ phone, recorder, t }) => {
  await phone.switchAccount(TEST_LOGINS.staff);
  await phone.selectTab(t('navigation.timetable'));
  await phone.tapButton(t('lessons.previousWeek'));
  await selectWeekday(phone, t, TUESDAY_INDEX);
  await recorder.captureScreen('day', 'Functional');
  await phone.tapRow('Functional');
  await recorder.captureScreen('attendance', t('roster.correctedByStaff'));
  await phone.tapButton(t('roster.lessonActions'));
  await recorder.captureScreen('lesson-menu', t('roster.duplicate'));
  await phone.tapRow(t('roster.duplicate'));
  await recorder.captureScreen('editor', t('timetable.editor.duplicateTitle'));
  await recorder.captureSection('editor-details', t('timetable.fields.duration'));
  await phone.tapButton(t('timetable.fields.date'));
  await recorder.captureSection('editor-calendar', /^15$/);
});
