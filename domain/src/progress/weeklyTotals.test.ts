import fc from 'fast-check';

import { listVisitDates } from '../access/visits';
import { getWeekStart, HOUR_MS } from '../common/calendar';
import { computeWeeklyVisits, computeWeeklyVolume, listWeeks } from './weeklyTotals';

const TIMEZONE = 'Europe/Rome';
const WEEKS = listWeeks('2027-01-06', '2027-01-18', TIMEZONE);

function listValues(points) {
  return points.map(({ value }) => value);
}

describe('listWeeks', () => {
  it('lists the whole weeks that overlap the range', () => {
    expect(WEEKS.map(({ startDate }) => startDate)).toEqual([
      '2027-01-04',
      '2027-01-11',
      '2027-01-18',
    ]);
  });
});

describe('computeWeeklyVolume', () => {
  function computeVolumes(...rows) {
    const entries = rows.map(([date, reps, loadKg]) => ({ date, sets: [{ reps, loadKg }] }));
    return listValues(computeWeeklyVolume(entries, WEEKS));
  }

  it('puts a Sunday and the next Monday in two weeks', () => {
    expect(computeVolumes(['2027-01-10', 10, 50], ['2027-01-11', 10, 60])).toEqual([500, 600, 0]);
  });

  it('adds up the entries of one week', () => {
    expect(computeVolumes(['2027-01-11', 10, 50], ['2027-01-17', 2, 2.5])).toEqual([0, 505, 0]);
  });

  it('ignores an entry before the first week', () => {
    expect(computeVolumes(['2027-01-03', 10, 50])).toEqual([0, 0, 0]);
  });
});

describe('computeWeeklyVisits', () => {
  function countVisits(isoInstants, result = 'granted') {
    const presences = isoInstants.map((isoInstant) => ({ at: Date.parse(isoInstant), result }));
    return listValues(computeWeeklyVisits(presences, WEEKS, TIMEZONE));
  }

  it('counts a door and a turnstile on one day as one visit', () => {
    expect(countVisits(['2027-01-12T17:00Z', '2027-01-12T17:02Z'])).toEqual([0, 1, 0]);
  });

  it('ignores a denied presence', () => {
    expect(countVisits(['2027-01-12T17:00Z'], 'denied')).toEqual([0, 0, 0]);
  });

  it("starts a week at midnight in the centre's timezone", () => {
    expect(countVisits(['2027-01-10T22:59Z', '2027-01-10T23:00Z'])).toEqual([1, 1, 0]);
  });

  it.each([
    ['Europe/Rome', '2027-03-22', '2027-03-29'],
    ['Europe/Rome', '2027-10-25', '2027-11-01'],
    ['Asia/Jerusalem', '2027-03-22', '2027-03-29'],
  ])(
    'agrees with listVisitDates across the clock change in %s after %s',
    (timezone, start, end) => {
      const weeks = listWeeks(start, end, timezone);
      const presenceArbitrary = fc
        .nat(14 * 24)
        .map((hourOffset) => ({ at: weeks[0].startAt + hourOffset * HOUR_MS, result: 'granted' }));

      const property = fc.property(fc.array(presenceArbitrary, { minLength: 15 }), (presences) => {
        const weekStarts = listVisitDates(presences, timezone).map(getWeekStart);
        const expectedCounts = weeks.map(
          ({ startDate }) => weekStarts.filter((date) => date === startDate).length,
        );

        expect(listValues(computeWeeklyVisits(presences, weeks, timezone))).toEqual(expectedCounts);
      });
      fc.assert(property, { seed: 1 });
    },
  );
});
