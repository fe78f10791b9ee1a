import { screen, userEvent } from '@testing-library/react-native';
import { DAY_MS, HOUR_MS } from '@varco/domain/common/calendar';

import { useCallable } from '@/hooks/useCallable';
import { SessionContext } from '@/hooks/useSession';
import { buildBooking, buildLesson, CENTRE, START_AT } from '@/tests/support/lessons/lessonData';
import { renderComponent } from '@/tests/support/renderComponent';

import { MemberLessonCard } from './MemberLessonCard';

jest.mock('@/hooks/useCallable', () => ({ useCallable: jest.fn() }));
jest.useFakeTimers();

const DETAILS_BY_KIND = {
  bookable: { isCancellable: true },
  booked: { cancelDeadline: START_AT - 2 * HOUR_MS },
  cancelWindowClosed: { cancelHours: 2 },
  bookingNotOpen: { opensAt: START_AT - 7 * DAY_MS },
  bookingOverlap: { overlappingBookings: [buildBooking(buildLesson({ title: 'Yoga' }))] },
  lessonStarted: { isBooked: true },
};

let sendRequest;

beforeEach(() => {
  sendRequest = jest.fn();
  jest.mocked(useCallable).mockReturnValue({ mutateAsync: sendRequest, isPending: false });
});

function renderCard(kind, lesson = buildLesson(), details = DETAILS_BY_KIND[kind]) {
  renderComponent(
    <SessionContext value={{ centre: CENTRE }}>
      <MemberLessonCard lesson={lesson} status={{ kind, ...details }} />
    </SessionContext>,
  );
}

it.each([
  [2, '8 places free'],
  [9, '1 place free'],
  [10, 'Lesson full'],
])('describes bookedCount %i of 10 as "%s"', (bookedCount, expected) => {
  renderCard('booked', buildLesson({ bookedCount }));
  expect(screen.getByText(expected)).toBeOnTheScreen();
});

it.each([
  ['bookable', 'Book'],
  ['booked', 'Booked'],
  ['booked', 'Cancel until Tue 12 Jan 16:30'],
  ['cancelWindowClosed', 'Can no longer be cancelled'],
  ['bookingNotOpen', 'Booking opens Tue 5 Jan 18:30'],
  ['bookingOverlap', 'Clashes with Yoga at 18:30'],
  ['memberNotActive', 'Ask the front desk to reinstate your membership'],
  ['lessonStarted', 'Started'],
  ['lessonStarted', 'You have a booking'],
  ['lessonEnded', 'Finished'],
  ['lessonCancelled', 'Cancelled'],
  ['attended', 'Attended'],
  ['noShow', 'Missed'],
])('in status %s shows "%s"', (kind, expected) => {
  renderCard(kind);
  expect(screen.getByText(expected)).toBeOnTheScreen();
});

it.each(['lessonStarted', 'lessonEnded', 'lessonCancelled', 'attended', 'noShow'])(
  'in status %s has no button',
  (kind) => {
    renderCard(kind);
    expect(screen.queryByRole('button')).toBeNull();
  },
);

it.each([
  ['lessonFull', /Lesson full/],
  ['bookingNotOpen', /Booking opens Tue 5 Jan 18:30/],
  ['bookingOverlap', /Clashes with Yoga at 18:30/],
  ['memberNotActive', /This membership isn’t active/],
  ['cancelWindowClosed', /up to 2 hours before the start/],
])('in status %s answers a tap with the reason instead of a request', async (kind, expected) => {
  renderCard(kind);
  await userEvent.press(screen.getByRole('button'));
  expect(screen.getByRole('alert')).toHaveTextContent(expected);
  expect(sendRequest).not.toHaveBeenCalled();
});

it('sends no request when the member keeps the booking', async () => {
  renderCard('booked');
  await userEvent.press(screen.getByRole('button', { name: 'Cancel Pilates at 18:30' }));
  await userEvent.press(screen.getByRole('button', { name: 'Keep booking' }));
  expect(sendRequest).not.toHaveBeenCalled();
});

it('asks before a booking that cannot be cancelled', async () => {
  renderCard('bookable', buildLesson(), { isCancellable: false });
  await userEvent.press(screen.getByRole('button', { name: 'Book Pilates at 18:30' }));
  expect(screen.getByText(/you won’t be able to cancel/)).toBeOnTheScreen();
  expect(sendRequest).not.toHaveBeenCalled();
});

it('disables Book while its request is pending', () => {
  jest.mocked(useCallable).mockReturnValue({ mutateAsync: sendRequest, isPending: true });
  renderCard('bookable');
  expect(screen.getByRole('button')).toBeDisabled();
});
