import { getBookingId } from '@varco/domain/lessons/booking';

import { createLessonFixture } from '@/dev/fixtures/lessonFixture';
import { createMemberFixture } from '@/dev/fixtures/memberFixture';
import { createPresenceFixture } from '@/dev/fixtures/presenceFixture';
import { createReaderFixture } from '@/dev/fixtures/readerFixture';
import { TEST_PASSWORD } from '@/dev/seed/testLogins';

import { getInstantTomorrow, selectTomorrow } from '../support/lessonSteps';
import { test } from '../support/screenshotTest';
import { deleteDocument, LONG_LESSON_TITLE, LONG_MEMBER_NAME } from '../support/temporaryCentre';

test('long names, a denied entry and deleted records', async ({ centre, phone, recorder, t }) => {
  const name = LONG_MEMBER_NAME;
  const member = await createMemberFixture(centre, { name, password: TEST_PASSWORD });
  await createPresenceFixture(member, await createReaderFixture(centre), { result: 'denied' });
  const startAt = getInstantTomorrow(centre, '18:00');
  const lesson = await createLessonFixture(centre, { title: LONG_LESSON_TITLE, startAt });

  await phone.switchAccount(member.email);
  await recorder.captureScreen('badge', t('account.registrationCode.title'));
  await phone.selectTab(t('navigation.profile'));
  await recorder.captureScreen('profile', name);

  await phone.switchAccount(centre.staff.email);
  await recorder.captureScreen('registrations', t('members.devices.activate'));
  await phone.selectTab(t('navigation.timetable'));
  await selectTomorrow(phone, t, centre);
  await phone.tapRow(LONG_LESSON_TITLE);
  await recorder.captureScreen('roster-empty', t('roster.emptyMessage'));
  await phone.tapButton(t('roster.booking.action'));
  await recorder.captureScreen('roster-picker', name);
  await phone.tapRow(name);
  await recorder.captureToast('roster-booked', t('roster.booking.success', { name }));
  await recorder.captureScreen('roster');
  await deleteDocument(`bookings/${getBookingId(lesson.id, member.id)}`);
  await deleteDocument(`lessons/${lesson.id}`);
  await recorder.captureScreen('lesson-not-found', t('roster.notFoundTitle'));
  await phone.navigateBack();

  await phone.selectTab(t('navigation.centre'));
  await phone.tapButton(t('common.seeAll'));
  await recorder.captureScreen('entries', name);
  await phone.tapRow(name);
  await recorder.captureScreen('member', t('members.record.recentPresences'));
  await deleteDocument(`members/${member.id}`);
  await recorder.captureScreen('member-not-found', t('members.record.notFoundTitle'));
});
