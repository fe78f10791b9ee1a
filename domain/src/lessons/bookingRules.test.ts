import { DAY_MS, HOUR_MS } from '../common/calendar';
import {
  findBookingRefusal,
  findCancelRefusal,
  findStaffBookingRefusal,
  getBookingOpenTime,
} from './bookingRules';

const START_AT = Date.parse('2027-01-12T18:00:00Z');
const END_AT = START_AT + HOUR_MS;
const CENTRE = { timezone: 'Europe/Rome', bookingOpenDays: 7, bookingCancelHours: 2 };
const LESSON = {
  state: 'scheduled',
  startAt: START_AT,
  durationMin: 60,
  capacity: 10,
  bookedCount: 0,
};
const REQUEST = {
  lesson: LESSON,
  centre: CENTRE,
  memberStatus: 'active',
  bookedIntervals: [],
  now: START_AT - DAY_MS,
};

describe.each([
  ['findBookingRefusal', findBookingRefusal],
  ['findStaffBookingRefusal', findStaffBookingRefusal],
])('%s', (_name, findRefusal) => {
  it.each([
    [9, null],
    [10, 'lessonFull'],
  ])('with bookedCount %i of capacity 10 returns %s', (bookedCount, expectedRefusal) => {
    expect(findRefusal({ ...REQUEST, lesson: { ...LESSON, bookedCount } })).toBe(expectedRefusal);
  });

  it('refuses a cancelled lesson', () => {
    expect(findRefusal({ ...REQUEST, lesson: { ...LESSON, state: 'cancelled' } })).toBe(
      'lessonCancelled',
    );
  });

  it.each(['pending', 'rejected', 'suspended'])('refuses a %s member', (memberStatus) => {
    expect(findRefusal({ ...REQUEST, memberStatus })).toBe('memberNotActive');
  });

  it.each([
    ['ends at the start', null, START_AT - HOUR_MS, START_AT],
    ['ends 1 ms after the start', 'bookingOverlap', START_AT - HOUR_MS, START_AT + 1],
    ['starts 1 ms before the end', 'bookingOverlap', END_AT - 1, END_AT + HOUR_MS],
    ['starts at the end', null, END_AT, END_AT + HOUR_MS],
    ['contains the lesson', 'bookingOverlap', START_AT - HOUR_MS, END_AT + HOUR_MS],
  ])('with another booking that %s returns %s', (_description, expectedRefusal, startAt, endAt) => {
    expect(findRefusal({ ...REQUEST, bookedIntervals: [{ startAt, endAt }] })).toBe(
      expectedRefusal,
    );
  });
});

describe('the booking window', () => {
  it.each([
    ['1 ms before it opens', 'bookingNotOpen', START_AT - 7 * DAY_MS - 1],
    ['when it opens', null, START_AT - 7 * DAY_MS],
    ['1 ms before the start', null, START_AT - 1],
    ['at the start', 'lessonStarted', START_AT],
  ])('%s returns %s', (_description, expectedRefusal, now) => {
    expect(findBookingRefusal({ ...REQUEST, now })).toBe(expectedRefusal);
  });

  it('opens at the local time of the lesson across a daylight-saving change', () => {
    expect(getBookingOpenTime(Date.parse('2027-03-30T18:00+02:00'), CENTRE)).toBe(
      Date.parse('2027-03-23T18:00+01:00'),
    );
  });
});

describe('findCancelRefusal', () => {
  it.each([
    ['at the deadline', null, START_AT - 2 * HOUR_MS],
    ['1 ms after the deadline', 'cancelWindowClosed', START_AT - 2 * HOUR_MS + 1],
    ['at the start', 'lessonStarted', START_AT],
  ])('%s returns %s', (_description, expectedRefusal, now) => {
    expect(findCancelRefusal({ startAt: START_AT, notice: null }, CENTRE, now)).toBe(
      expectedRefusal,
    );
  });

  describe.each([
    ['a moved lesson', { kind: 'moved' }, CENTRE],
    ['bookingCancelHours 0', null, { bookingCancelHours: 0 }],
  ])('for %s', (_description, notice, centre) => {
    const booking = { startAt: START_AT, notice };

    it('allows cancelling 1 ms before the start', () => {
      expect(findCancelRefusal(booking, centre, START_AT - 1)).toBeNull();
    });

    it('refuses at the start', () => {
      expect(findCancelRefusal(booking, centre, START_AT)).toBe('lessonStarted');
    });
  });
});
