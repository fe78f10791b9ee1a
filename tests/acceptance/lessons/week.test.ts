import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { DAY_MS, HOUR_MS } from '@varco/domain/common/calendar';

import { callFunction } from '@/api/callFunction';
import { createBookingFixture } from '@/dev/fixtures/bookingFixture';
import { createLessonFixture } from '@/dev/fixtures/lessonFixture';
import {
  createMemberLessonScenario,
  launchLessons,
} from '@/tests/support/lessons/memberLessonScenario';
import {
  findButton,
  launchPhone,
  NETWORK_ERROR_MESSAGE,
  pressButton,
} from '@/tests/support/steps/commonSteps';
import { pressTab } from '@/tests/support/steps/staffSteps';
import { signInClient } from '@/tests/support/testClients';

let centre;
let member;
let lesson;

beforeEach(async () => {
  ({ centre, member, lesson } = await createMemberLessonScenario());
  await createBookingFixture(lesson, member);
});

describe('the week', () => {
  it('lists only booked lessons under My bookings', async () => {
    await createLessonFixture(centre, { title: 'Yoga', startAt: lesson.startAt + HOUR_MS });
    await launchLessons(member);
    await screen.findByText('Yoga');

    await pressTab('My bookings');

    await waitFor(() => expect(screen.queryByText('Yoga')).toBeNull());
    expect(screen.getByText('Pilates')).toBeOnTheScreen();
  });

  it('reports a day without lessons', async () => {
    await launchLessons(member);

    const [otherDayTab] = await screen.findAllByRole('tab', { name: /day,? \d/, selected: false });
    await userEvent.press(otherDayTab);

    expect(await screen.findByText('No lessons on this day')).toBeOnTheScreen();
  });

  it('returns to today from an empty week', async () => {
    await launchLessons(member);
    await pressButton('Next week');
    await screen.findByText('No lessons this week.');

    await pressButton('Today');

    expect(await findButton(/^Cancel Pilates/)).toBeOnTheScreen();
  });

  it('shows the retry banner instead of an empty week when offline', async () => {
    const phone = await launchLessons(member);
    await screen.findByText('Booked');
    phone.setNetworkMode('refuse');

    await pressButton('Next week');

    await findButton('Today');
    expect(screen.getByText(NETWORK_ERROR_MESSAGE)).toBeOnTheScreen();
    expect(screen.queryByText('No lessons this week.')).toBeNull();
  });
});

describe('a notice', () => {
  async function createMovedBooking(title) {
    const movedLesson = await createLessonFixture(centre, {
      title,
      startAt: Date.now() + 10 * DAY_MS,
    });
    const notice = { kind: 'moved', previousStartAt: lesson.startAt, createdAt: Date.now() };
    await createBookingFixture(movedLesson, member, { notice });
  }

  it('appears in another week when staff cancel a booked lesson', async () => {
    const staffClient = await signInClient(centre.staff);
    await launchLessons(member);
    await pressButton('Previous week');
    await screen.findByText('No lessons this week.');

    await callFunction(staffClient, 'cancelTimetableLesson', { lessonId: lesson.id });

    expect(await screen.findByText(/^Pilates, .* was cancelled by your centre/)).toBeOnTheScreen();
  });

  it('stays dismissed after a restart', async () => {
    await createMovedBooking('Yoga');
    const phone = await launchLessons(member);
    await screen.findByText(/^Yoga was moved/);
    await pressButton('Close');
    await phone.closeApp();
    // The second notice shows when the bookings and the dismissals have loaded.
    await createMovedBooking('Boxing');

    await phone.launchApp();
    await pressTab('Lessons');

    await screen.findByText(/^Boxing was moved/);
    expect(screen.queryByText(/^Yoga was moved/)).toBeNull();
  });
});

describe('the next booking on Badge', () => {
  it('opens its day in Lessons', async () => {
    await launchLessons(member);
    await pressButton('Next week');
    await pressTab('Badge');

    await pressButton('Pilates');

    expect(await findButton(/^Cancel Pilates/)).toBeOnTheScreen();
  });

  it('remains without an error when the phone goes offline', async () => {
    const phone = await launchPhone({ account: member });
    await screen.findByText('Pilates');

    phone.setNetworkMode('refuse');

    await screen.findByText('Works offline');
    expect(screen.getByText('Pilates')).toBeOnTheScreen();
    expect(screen.queryByText(NETWORK_ERROR_MESSAGE)).toBeNull();
  });
});
