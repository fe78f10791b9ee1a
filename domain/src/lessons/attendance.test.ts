import { HOUR_MS, MINUTE_MS } from '../common/calendar';
import { deriveBookingState } from './attendance';

const START_AT = Date.parse('2027-01-12T18:00:00Z');
const END_AT = START_AT + HOUR_MS;
const BOOKING = { state: 'booked', startAt: START_AT, endAt: END_AT, isCorrectedByStaff: false };

it.each([
  ['30 minutes and 1 ms before the start', 'noShow', START_AT - 30 * MINUTE_MS - 1],
  ['30 minutes before the start', 'attended', START_AT - 30 * MINUTE_MS],
  ['at the start', 'attended', START_AT],
  ['1 ms after the start', 'noShow', START_AT + 1],
])('with a presence %s, ends as %s', (_description, expectedState, presenceTime) => {
  expect(deriveBookingState(BOOKING, [presenceTime], END_AT)).toBe(expectedState);
});

it('is attended as soon as the member enters', () => {
  const now = START_AT - 10 * MINUTE_MS;

  expect(deriveBookingState(BOOKING, [now], now)).toBe('attended');
});

it('stays booked until 1 ms before the end', () => {
  expect(deriveBookingState(BOOKING, [], END_AT - 1)).toBe('booked');
});

it('becomes noShow at the end', () => {
  expect(deriveBookingState(BOOKING, [], END_AT)).toBe('noShow');
});

it('changes noShow to attended for a presence that is uploaded late', () => {
  expect(deriveBookingState({ ...BOOKING, state: 'noShow' }, [START_AT], END_AT)).toBe('attended');
});

it('keeps a cancelled booking cancelled', () => {
  expect(deriveBookingState({ ...BOOKING, state: 'cancelled' }, [START_AT], END_AT)).toBe(
    'cancelled',
  );
});

it.each([
  ['noShow', [START_AT]],
  ['attended', []],
])('keeps a staff correction to %s against the presences', (state, presenceTimes) => {
  const booking = { ...BOOKING, state, isCorrectedByStaff: true };

  expect(deriveBookingState(booking, presenceTimes, END_AT)).toBe(state);
});
