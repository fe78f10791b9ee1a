import { buildBooking, buildLesson, CENTRE, START_AT } from '@/tests/support/lessons/lessonData';

import { DAY_MS, HOUR_MS } from '../common/calendar';
import { getLessonStatus } from './lessonStatus';

const LESSON = buildLesson();
const BOOKING = buildBooking(LESSON);
const CANCEL_DEADLINE = START_AT - 2 * HOUR_MS;
const OPENS_AT = START_AT - 7 * DAY_MS;

function getStatus({ lesson = LESSON, ...overrides }) {
  const context = { bookings: [], memberStatus: 'active', centre: CENTRE, now: START_AT - DAY_MS };
  return getLessonStatus(lesson, { ...context, ...overrides });
}

describe('a lesson without a booking', () => {
  it('is bookable when the booking window opens', () => {
    expect(getStatus({ now: OPENS_AT })).toEqual({ kind: 'bookable', isCancellable: true });
  });

  it('is cancellable if booked at the cancel deadline', () => {
    expect(getStatus({ now: CANCEL_DEADLINE })).toEqual({ kind: 'bookable', isCancellable: true });
  });

  it('is not cancellable if booked after the cancel deadline', () => {
    expect(getStatus({ now: CANCEL_DEADLINE + 1 })).toEqual({
      kind: 'bookable',
      isCancellable: false,
    });
  });

  it('gives the opening time before the booking window', () => {
    expect(getStatus({ now: OPENS_AT - 1 })).toEqual({ kind: 'bookingNotOpen', opensAt: OPENS_AT });
  });

  it('is full at capacity', () => {
    expect(getStatus({ lesson: buildLesson({ bookedCount: 10 }) })).toEqual({ kind: 'lessonFull' });
  });

  it('is blocked for a suspended member', () => {
    expect(getStatus({ memberStatus: 'suspended' })).toEqual({ kind: 'memberNotActive' });
  });

  it('lists only the bookings that overlap it', () => {
    const overlapping = buildBooking(buildLesson({ id: 'yoga' }));
    const adjacent = buildBooking(buildLesson({ id: 'boxing', startAt: START_AT + HOUR_MS }));
    expect(getStatus({ bookings: [overlapping, adjacent] })).toEqual({
      kind: 'bookingOverlap',
      overlappingBookings: [overlapping],
    });
  });

  it('has started at its start time', () => {
    expect(getStatus({ now: START_AT })).toEqual({ kind: 'lessonStarted', isBooked: false });
  });

  it('has ended at its end time', () => {
    expect(getStatus({ now: START_AT + HOUR_MS })).toEqual({ kind: 'lessonEnded' });
  });

  it('stays cancelled after its end time', () => {
    const lesson = buildLesson({ state: 'cancelled' });
    expect(getStatus({ lesson, now: START_AT + DAY_MS })).toEqual({ kind: 'lessonCancelled' });
  });
});

describe('a lesson with a booking', () => {
  it('can be cancelled at the deadline', () => {
    expect(getStatus({ bookings: [BOOKING], now: CANCEL_DEADLINE })).toEqual({
      kind: 'booked',
      cancelDeadline: CANCEL_DEADLINE,
    });
  });

  it('gives the cancel window after the deadline', () => {
    expect(getStatus({ bookings: [BOOKING], now: CANCEL_DEADLINE + 1 })).toEqual({
      kind: 'cancelWindowClosed',
      cancelHours: 2,
    });
  });

  it('can be cancelled until its start after a move', () => {
    const bookings = [buildBooking(LESSON, { notice: { kind: 'moved' } })];
    expect(getStatus({ bookings, now: START_AT - 1 })).toEqual({
      kind: 'booked',
      cancelDeadline: START_AT,
    });
  });

  it('stays booked at capacity', () => {
    const lesson = buildLesson({ bookedCount: 10 });
    expect(getStatus({ lesson, bookings: [BOOKING] }).kind).toBe('booked');
  });

  it('reports the booking after its start', () => {
    expect(getStatus({ bookings: [BOOKING], now: START_AT })).toEqual({
      kind: 'lessonStarted',
      isBooked: true,
    });
  });

  it('is bookable again once the booking is cancelled', () => {
    const bookings = [buildBooking(LESSON, { state: 'cancelled' })];
    expect(getStatus({ bookings })).toEqual({ kind: 'bookable', isCancellable: true });
  });

  it.each(['attended', 'noShow'])('is %s when the booking is', (state) => {
    const bookings = [buildBooking(LESSON, { state })];
    expect(getStatus({ bookings, now: START_AT + DAY_MS })).toEqual({ kind: state });
  });
});
