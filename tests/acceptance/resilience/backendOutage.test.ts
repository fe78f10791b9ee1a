import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { addDays, getCalendarDate, HOUR_MS } from '@varco/domain/common/calendar';
import { RefreshControl } from 'react-native';

import { createBookingFixture } from '@/dev/fixtures/bookingFixture';
import { createCentreFixture } from '@/dev/fixtures/centreFixture';
import { createDeviceFixture } from '@/dev/fixtures/deviceFixture';
import { createExerciseFixture, getExerciseId } from '@/dev/fixtures/exerciseFixture';
import { createLessonFixture } from '@/dev/fixtures/lessonFixture';
import { createMemberFixture } from '@/dev/fixtures/memberFixture';
import { createPresenceFixture } from '@/dev/fixtures/presenceFixture';
import { createProgrammeFixture } from '@/dev/fixtures/programmeFixture';
import { createReaderFixture } from '@/dev/fixtures/readerFixture';
import { createDiaryEntryFixtures, createMeasurementFixtures } from '@/dev/fixtures/recordFixtures';
import { createStaffFixture } from '@/dev/fixtures/staffFixture';
import { queryFields } from '@/tests/functions/support/storedDocuments';
import { findToast, launchBadge, pressOpen } from '@/tests/support/badgeScenario';
import { pullToRefresh } from '@/tests/support/pullToRefresh';
import { launchPhone, pressButton, pressDialogButton } from '@/tests/support/steps/commonSteps';
import { pressTab, waitForTextRemoval } from '@/tests/support/steps/staffSteps';

// With the real value, every screen would take 8 s to report the outage.
jest.mock('@/api/snapshotTimeout', () => ({ SERVER_SNAPSHOT_TIMEOUT_MS: 500 }));

const OUTAGE_MESSAGE_PATTERN = /^(Can’t reach the server|Couldn’t (update|check|load))/;

let centre;
let member;
let rosterLesson;

function getToday() {
  return getCalendarDate(Date.now(), centre.timezone);
}

// Each `add…` function stores the item numbered `index`, and returns a text that identifies it.

async function addReader(index) {
  return (await createReaderFixture(centre, { label: `Door ${index}` })).label;
}

async function addPresence(index) {
  const reader = await createReaderFixture(centre, { label: `Door ${index}` });
  await createPresenceFixture(member, reader);
  return reader.label;
}

async function addLesson(index) {
  const options = { title: `Yoga ${index}`, startAt: Date.now() + HOUR_MS };
  return (await createLessonFixture(centre, options)).title;
}

async function addBooking(index) {
  const participant = await createMemberFixture(centre, { name: `Participant ${index}` });
  await createBookingFixture(rosterLesson, participant);
  return participant.name;
}

async function addProgramme(index) {
  return (await createProgrammeFixture(centre, member, { title: `Plan ${index}` })).title;
}

async function addExercise(index) {
  return (await createExerciseFixture(centre, { name: `Air squat ${index}`, muscleGroup: 'legs' }))
    .name;
}

async function addDiaryEntry(index) {
  const sets = [{ exerciseId: getExerciseId(centre, 'dip'), reps: 8, loadKg: 0 }];
  const programmeDay = { programmeId: 'programme', dayIndex: 0, name: `Workout ${index}` };
  await createDiaryEntryFixtures(member, [{ date: getToday(), sets, programmeDay }]);
  return programmeDay.name;
}

async function addMeasurement(index) {
  const weightKg = 70.5 + index;
  await createMeasurementFixtures(member, [{ date: addDays(getToday(), -index), weightKg }]);
  return `${weightKg}\\skg`;
}

async function addDevice(index) {
  await createDeviceFixture(member, { modelName: `Pixel ${index}` });
  return `Pixel ${index}`;
}

async function addApplicant(index) {
  const options = { name: `Applicant ${index}`, status: 'pending' };
  return (await createMemberFixture(centre, options)).name;
}

async function addStaffAccount() {
  return (await createStaffFixture(centre)).email;
}

function findItem(text) {
  return screen.findAllByText(new RegExp(text));
}

/** Listeners report an outage by themselves. A list that can be pulled waits for a request. */
async function refreshIfPullable() {
  if (screen.UNSAFE_queryAllByType(RefreshControl).length > 0) await pullToRefresh();
}

/** The button is absent if an automatic retry has already succeeded. */
async function retryIfOffered() {
  const [retryButton] = screen.queryAllByRole('button', { name: 'Try again' });
  if (retryButton) await userEvent.press(retryButton);
}

async function reportLostPhone() {
  await pressButton('Report lost phone');
  await pressDialogButton('Disable phone');
}

describe('A backend that stops and restarts under a connected phone', () => {
  beforeEach(async () => {
    centre = await createCentreFixture();
    member = await createMemberFixture(centre, { name: 'Ada Rossi' });
    rosterLesson = await createLessonFixture(centre, { startAt: Date.now() + HOUR_MS });
  });

  it.each([
    ['Visit history', 'member', 'Badge', 'See all', addPresence],
    ['Lessons', 'member', 'Lessons', null, addLesson],
    ['Training', 'member', 'Training', null, addProgramme],
    ['Diary history', 'member', 'Training', 'See all', addDiaryEntry],
    ['Progress', 'member', 'Progress', null, addMeasurement],
    ['Registrations', 'staff', /^Registrations/, null, addApplicant],
    ['Members', 'staff', 'Members', null, addApplicant],
    ['Member record', 'staff', 'Members', 'Ada Rossi', addDevice],
    ['Timetable', 'staff', 'Timetable', null, addLesson],
    ['Lesson roster', 'staff', 'Timetable', /Pilates/, addBooking],
    ['Programmes', 'staff', 'Programmes', null, addProgramme],
    ['Exercise library', 'staff', 'Programmes', /^Exercise library/, addExercise],
    ['Centre', 'staff', 'Centre', null, addPresence],
    ['Today’s entries', 'staff', 'Centre', 'See all', addPresence],
    ['Staff accounts', 'staff', 'Centre', /^Staff accounts/, addStaffAccount],
    ['Readers', 'staff', 'Centre', /^Readers/, addReader],
  ])(
    'is reported by %s, which keeps its data and recovers',
    async (_name, role, tab, button, addItem) => {
      const shownItem = await addItem(1);
      const phone = await launchPhone({ account: role === 'staff' ? centre.staff : member });
      await pressTab(tab);
      if (button) await pressButton(button);
      await findItem(shownItem);
      await waitForTextRemoval(OUTAGE_MESSAGE_PATTERN);

      phone.setBackendReachable(false);
      await refreshIfPullable();
      await screen.findAllByText(OUTAGE_MESSAGE_PATTERN);
      expect(await findItem(shownItem)).not.toHaveLength(0);

      const missedItem = await addItem(2);
      phone.setBackendReachable(true);
      await retryIfOffered();
      await findItem(missedItem);
      await waitForTextRemoval(OUTAGE_MESSAGE_PATTERN);
    },
  );
});

it('uploads a presence that Badge recorded while the backend was stopped', async () => {
  const { phone, member: owner } = await launchBadge();
  phone.setBackendReachable(false);
  await pressOpen();
  await findToast('Opened');

  phone.setBackendReachable(true);

  await waitFor(async () => {
    expect(await queryFields('presences', 'memberId', owner.id)).toHaveLength(1);
  });
});

it('explains an action that fails while the backend is stopped, and accepts its repeat', async () => {
  const { phone } = await launchBadge();
  await pressTab('Profile');
  phone.setBackendReachable(false);
  await reportLostPhone();
  await screen.findByText(OUTAGE_MESSAGE_PATTERN);

  phone.setBackendReachable(true);
  await reportLostPhone();

  expect(await findToast(/^Phone disabled/)).toBeOnTheScreen();
});
