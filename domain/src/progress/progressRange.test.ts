import { getRangeStart } from './progressRange';

describe('getRangeStart', () => {
  it.each([
    [3, '2026-10-10'],
    [6, '2026-07-10'],
    [12, '2026-01-10'],
  ])('goes back %d calendar months', (monthCount, expectedDate) => {
    expect(getRangeStart('2027-01-10', monthCount)).toBe(expectedDate);
  });

  it('clamps to the last day of a shorter month', () => {
    expect(getRangeStart('2027-05-31', 3)).toBe('2027-02-28');
  });
});
