import { screen } from '@testing-library/react-native';
import { HOUR_MS } from '@varco/domain/common/calendar';
import { bookingSchema } from '@varco/domain/lessons/booking';

import { createBookingFixture } from '@/dev/fixtures/bookingFixture';
import { createCentreFixture } from '@/dev/fixtures/centreFixture';
import { createLessonFixture } from '@/dev/fixtures/lessonFixture';
import { createMemberFixture } from '@/dev/fixtures/memberFixture';
import { readDocument } from '@/dev/fixtures/readDocument';
import { recordDocumentReads } from '@/tests/support/recordDocumentReads';
import {
  findButton,
  NETWORK_ERROR_MESSAGE,
  pressButton,
  pressDialogButton,
} from '@/tests/support/steps/commonSteps';
import { selectMenuAction } from '@/tests/support/steps/menuSteps';
import { launchStaffApp, pressTab } from '@/tests/support/steps/staffSteps';

const GIULIA_MENU_LABEL = 'Actions for Giulia Rinaldi';

/** Opens a lesson that starts in one hour, which Giulia has booked and Marco has not. */
async function openRoster(lessonOptions = {}, bookingOptions = {}) {
  const centre = await createCentreFixture();
  const [giulia, marco, lesson] = await Promise.all([
    createMemberFixture(centre, { name: 'Giulia Rinaldi' }),
    createMemberFixture(centre, { name: 'Marco Greco' }),
    createLessonFixture(centre, { startAt: Date.now() + HOUR_MS, ...lessonOptions }),
  ]);
  const booking = await createBookingFixture(lesson, giulia, bookingOptions);
  const phone = await launchStaffApp(centre);
  await pressTab('Timetable');
  await pressButton(/Pilates/);
  await findButton(GIULIA_MENU_LABEL);
  return { centre, marco, lesson, booking, phone };
}

async function bookMember(name: string) {
  await pressButton('Book a member in');
  await pressButton(name);
}

async function readBookingState({ id }) {
  return (await readDocument(`bookings/${id}`, bookingSchema)).state;
}

describe('lesson roster', () => {
  it('books a member in', async () => {
    await openRoster();

    await bookMember('Marco Greco');

    expect(await findButton('Actions for Marco Greco')).toBeOnTheScreen();
    expect(await screen.findByText('2 of 10 booked')).toBeOnTheScreen();
  });

  it('refuses a booking in a full lesson', async () => {
    await openRoster({ capacity: 1 });

    await pressButton('Book a member in');

    expect(await screen.findByText(/^Remove someone, or edit the lesson/)).toBeOnTheScreen();
  });

  it('refuses a member who has an overlapping booking', async () => {
    const { centre, marco, lesson } = await openRoster();
    const overlappingLesson = await createLessonFixture(centre, { startAt: lesson.startAt });
    await createBookingFixture(overlappingLesson, marco);

    await bookMember('Marco Greco');

    expect(await screen.findByText('There’s already a booking at this time.')).toBeOnTheScreen();
  });

  it('keeps a correction when the member is selected again', async () => {
    const { booking } = await openRoster({}, { state: 'attended', isCorrectedByStaff: true });

    await bookMember('Giulia Rinaldi');

    await screen.findByText('Giulia Rinaldi already has a place');
    expect(await readBookingState(booking)).toBe('attended');
  });

  it('reads only the new member when a booking arrives', async () => {
    const { marco, lesson } = await openRoster();
    const reads = recordDocumentReads();

    await createBookingFixture(lesson, marco);

    await screen.findByText('Marco Greco');
    expect(reads.listDocumentIds('members')).toEqual([marco.id]);
  });

  it('opens the record of a booked member', async () => {
    await openRoster();

    await pressButton(/^Giulia Rinaldi/);

    expect(await screen.findByText('Devices')).toBeOnTheScreen();
  });

  it('removes a booking after confirmation', async () => {
    await openRoster();

    await selectMenuAction(GIULIA_MENU_LABEL, 'Remove from lesson');
    await pressDialogButton('Remove booking');

    expect(await screen.findByText('No bookings')).toBeOnTheScreen();
  });

  it('marks a member as attended an hour before the start', async () => {
    await openRoster();

    await selectMenuAction(GIULIA_MENU_LABEL, 'Mark as attended');

    expect(await screen.findByText('Attended')).toBeOnTheScreen();
  });

  it('says how many members a cancellation affects', async () => {
    await openRoster();

    await selectMenuAction('Lesson actions', 'Cancel lesson');

    expect(await screen.findByText(/^1 member will lose their booking/)).toBeOnTheScreen();
  });

  it('cancels the lesson with its bookings after confirmation', async () => {
    const { booking } = await openRoster();

    await selectMenuAction('Lesson actions', 'Cancel lesson');
    await pressDialogButton('Cancel lesson');

    await screen.findByText('This lesson is cancelled');
    expect(await readBookingState(booking)).toBe('cancelled');
  });

  it('keeps the loaded roster when the connection is lost', async () => {
    const { phone } = await openRoster();

    phone.setNetworkMode('refuse');

    await screen.findByText(NETWORK_ERROR_MESSAGE);
    expect(screen.getByText('Giulia Rinaldi')).toBeOnTheScreen();
  });
});
