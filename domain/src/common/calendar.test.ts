import { addDays, getCalendarDate, getPeriodBounds } from './calendar';

describe('getCalendarDate', () => {
  it.each([
    ['2026-06-11T21:59:59Z', 'Europe/Rome', '2026-06-11'],
    ['2026-06-11T22:00:00Z', 'Europe/Rome', '2026-06-12'],
    ['2026-12-11T22:00:00Z', 'Europe/Rome', '2026-12-11'],
    ['2026-06-12T06:59:59Z', 'America/Los_Angeles', '2026-06-11'],
  ])('maps %s in %s to %s', (instant, timezone, expectedDate) => {
    expect(getCalendarDate(Date.parse(instant), timezone)).toBe(expectedDate);
  });

  it('throws an error that names an invalid timezone', () => {
    expect(() => getCalendarDate(0, 'Rome')).toThrow('timezone=Rome');
  });
});

describe('addDays', () => {
  it.each([
    ['2026-12-31', 1, '2027-01-01'],
    ['2028-03-01', -1, '2028-02-29'],
    ['2026-03-28', 2, '2026-03-30'],
  ])('offsets %s by %d to %s', (date, dayCount, expectedDate) => {
    expect(addDays(date, dayCount)).toBe(expectedDate);
  });
});

describe('getPeriodBounds', () => {
  it("bounds a month by the centre's midnights", () => {
    expect(getPeriodBounds('2027-01', 'month', 'Europe/Rome')).toEqual({
      start: Date.parse('2026-12-31T23:00Z'),
      end: Date.parse('2027-01-31T22:59:59.999Z'),
    });
  });

  it('spans 25 hours on the day that summer time ends', () => {
    expect(getPeriodBounds('2026-10-25', 'day', 'Europe/Rome')).toEqual({
      start: Date.parse('2026-10-24T22:00Z'),
      end: Date.parse('2026-10-25T22:59:59.999Z'),
    });
  });
});
