import { test } from '../support/screenshotTest';

test('an empty centre and its first reader', async ({ centre, phone, recorder, t }) => {
  await phone.switchAccount(centre.staff.email);
  await recorder.captureScreen('registrations', t('members.registrations.emptyTitle'));
  for (const tabName of ['members', 'timetable', 'programmes', 'centre'] as const) {
    await phone.selectTab(t(`navigation.${tabName}`));
    await recorder.captureScreen(tabName);
  }

  await phone.tapRow(t('centre.readers.title'));
  await recorder.captureScreen('readers', t('centre.readers.emptyTitle'));
  await phone.tapButton(t('centre.readers.add'));
  await phone.fillField(t('centre.readerEditor.label'), 'Ingresso spogliatoi piscina coperta');
  await phone.fillField(t('centre.readerEditor.bleName'), 'VARCO-SIDE');
  await recorder.captureScreen('reader-editor');
  await phone.tapButton(t('centre.readers.add'));
  await recorder.captureScreen('reader', t('centre.health.noToken.message'));
  await phone.tapButton(t('centre.token.issue'));
  await recorder.captureScreen('reader-token', t('centre.token.hint'));
});
