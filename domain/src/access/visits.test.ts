import { listVisitDates } from './visits';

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
