import { buildBooking, buildLesson, CENTRE, START_AT } from '@/tests/support/lessons/lessonData';

import { HOUR_MS } from '../common/calendar';
import { findNextBooking } from './nextBooking';

const BOOKING = buildBooking(buildLesson());
const MIDNIGHT = Date.parse('2027-01-12T00:00:00+01:00');

it('finds a booking from midnight in the timezone of the centre', () => {
  expect(findNextBooking([BOOKING], MIDNIGHT, CENTRE.timezone)).toBe(BOOKING);
});

it('ignores a booking of tomorrow', () => {
  expect(findNextBooking([BOOKING], MIDNIGHT - 1, CENTRE.timezone)).toBeUndefined();
});

it('ignores a cancelled booking', () => {
  const booking = { ...BOOKING, state: 'cancelled' };
  expect(findNextBooking([booking], MIDNIGHT, CENTRE.timezone)).toBeUndefined();
});

it('keeps a booking that an entry marked as attended', () => {
  const booking = { ...BOOKING, state: 'attended' };
  expect(findNextBooking([booking], START_AT - 1, CENTRE.timezone)).toBe(booking);
});

it('advances to the following booking when one ends', () => {
  const laterBooking = buildBooking(buildLesson({ startAt: START_AT + 2 * HOUR_MS }));
  expect(findNextBooking([BOOKING, laterBooking], BOOKING.endAt, CENTRE.timezone)).toBe(
    laterBooking,
  );
});
