import { screen, userEvent } from '@testing-library/react-native';
import { addDays, getCalendarDate, getInstant, getWeekStart } from '@varco/domain/common/calendar';
import { lessonSchema } from '@varco/domain/lessons/lesson';

import { getAdminContext } from '@/dev/fixtures/adminContext';
import { createCentreFixture } from '@/dev/fixtures/centreFixture';
import { createLessonFixture } from '@/dev/fixtures/lessonFixture';
import { errors } from '@/i18n/en/errors';
import { interceptNextCall } from '@/tests/support/interceptNextCall';
import {
  fillField,
  NETWORK_ERROR_MESSAGE,
  pressButton,
  pressDialogButton,
  selectOption,
} from '@/tests/support/steps/commonSteps';
import { selectMenuAction } from '@/tests/support/steps/menuSteps';
import { launchStaffApp, pressTab } from '@/tests/support/steps/staffSteps';

let centre;
let nextMonday;

beforeEach(async () => {
  centre = await createCentreFixture();
  nextMonday = addDays(getWeekStart(getCalendarDate(Date.now(), centre.timezone)), 7);
});

function getMondayStart(weekIndex, time = '09:00') {
  return getInstant(addDays(nextMonday, 7 * weekIndex), time, centre.timezone);
}

async function readLessons() {
  const { firestore } = getAdminContext();
  const { docs } = await firestore
    .collection('lessons')
    .where('centreId', '==', centre.id)
    .orderBy('startAt')
    .get();
  return docs.map((document) => lessonSchema.parse({ ...document.data(), id: document.id }));
}

async function openNextWeek() {
  await launchStaffApp(centre);
  await pressTab('Timetable');
  await pressButton('Next week');
}

async function fillNewLesson() {
  await openNextWeek();
  await userEvent.press(screen.getAllByLabelText('Add lesson')[0]);
  await fillField('Title', 'Yoga');
  await fillField('Instructor', 'Elena');
  await fillField('Room', 'studio1');
  await fillField('Places', '12');
}

async function openEditor(actionName) {
  await createLessonFixture(centre, { startAt: getMondayStart(0), bookedCount: 3 });
  await openNextWeek();
  await pressButton(/Pilates/);
  await selectMenuAction('Lesson actions', actionName);
  await screen.findByText(`${actionName} lesson`);
}

async function saveWithLostResponse() {
  interceptNextCall('createLessons', async (forwardRequest) => {
    await forwardRequest();
    throw new TypeError('Network request failed');
  });
  await pressButton('Add to timetable');
  await screen.findByText(NETWORK_ERROR_MESSAGE);
}

it('creates a lesson in each week of a repeat', async () => {
  await fillNewLesson();
  await selectOption('Repeat', '3');

  await pressButton('Add to timetable');

  await screen.findByText('0/12 booked');
  expect(await readLessons()).toMatchObject(
    [0, 1, 2].map((weekIndex) => ({ title: 'Yoga', startAt: getMondayStart(weekIndex) })),
  );
});

it('warns about a room that is in use in a later week, and still saves', async () => {
  await createLessonFixture(centre, { startAt: getMondayStart(1, '08:30') });
  await fillNewLesson();
  await selectOption('Repeat', '2');
  await screen.findByText(/^Studio 1 is already in use: Pilates, .* at 08:30\.$/);

  await pressButton('Add to timetable');
  await pressDialogButton('Save anyway');

  expect(await screen.findByText('2 lessons added')).toBeOnTheScreen();
});

it('names the number of affected members before it moves a lesson', async () => {
  await openEditor('Edit');
  await selectOption('Start time, hour', '11');

  await pressButton('Save changes');
  await screen.findByText('This affects 3 members');
  await pressDialogButton('Save changes');

  await screen.findByText('Lesson updated');
  expect(await readLessons()).toMatchObject([{ startAt: getMondayStart(0, '11:00') }]);
});

it('shows a capacity below the booked count as the error of its field', async () => {
  await openEditor('Edit');
  await fillField('Places', '2');

  await pressButton('Save changes');

  expect(await screen.findByHintText(errors.capacityBelowBookedCount)).toHaveDisplayValue('2');
});

it('duplicates a lesson without its bookings and shows the day of the copy', async () => {
  await openEditor('Duplicate');

  await pressButton('Add to timetable');

  expect(await screen.findByText('0/10 booked')).toBeOnTheScreen();
  expect((await readLessons())[1]).toMatchObject({ title: 'Pilates', startAt: getMondayStart(1) });
});

it('asks before it discards typed input', async () => {
  await fillNewLesson();

  await pressButton('Back');
  await pressDialogButton('Keep editing');

  expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Yoga');
});

describe('after a save whose response was lost', () => {
  beforeEach(async () => {
    await fillNewLesson();
    await saveWithLostResponse();
  });

  it('stores one lesson with both the kept and the changed input', async () => {
    await fillField('Places', '20');

    await pressButton('Add to timetable');

    await screen.findByText('1 lesson added');
    expect(await readLessons()).toMatchObject([
      { title: 'Yoga', instructor: 'Elena', capacity: 20 },
    ]);
  });

  it('reports that a changed week count was not applied', async () => {
    await selectOption('Repeat', '3');

    await pressButton('Add to timetable');

    expect(await screen.findByText(/the number of weeks couldn’t be changed/)).toBeOnTheScreen();
  });
});
