import { addDays, getCalendarDate } from './calendar';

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
