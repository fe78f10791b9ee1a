import { getPeriodBounds, listVisitDates } from './visits';

const TIMEZONE = 'Europe/Rome';

function createPresence(isoTime, result = 'granted') {
  return { at: Date.parse(isoTime), result };
}

describe('listVisitDates', () => {
  it('counts two presences on one day once', () => {
    const presences = [createPresence('2027-01-09T09:00Z'), createPresence('2027-01-09T09:05Z')];

    expect(listVisitDates(presences, TIMEZONE)).toEqual(['2027-01-09']);
  });

  it("dates a presence in the centre's timezone", () => {
    expect(listVisitDates([createPresence('2027-01-09T23:30Z')], TIMEZONE)).toEqual(['2027-01-10']);
  });

  it('ignores a denied presence', () => {
    expect(listVisitDates([createPresence('2027-01-09T09:00Z', 'denied')], TIMEZONE)).toEqual([]);
  });
});

describe('getPeriodBounds', () => {
  it("bounds a month by the centre's midnights", () => {
    expect(getPeriodBounds('2027-01', 'month', TIMEZONE)).toEqual({
      start: Date.parse('2026-12-31T23:00Z'),
      end: Date.parse('2027-01-31T22:59:59.999Z'),
    });
  });

  it('spans 25 hours on the day that summer time ends', () => {
    expect(getPeriodBounds('2026-10-25', 'day', TIMEZONE)).toEqual({
      start: Date.parse('2026-10-24T22:00Z'),
      end: Date.parse('2026-10-25T22:59:59.999Z'),
    });
  });
});
