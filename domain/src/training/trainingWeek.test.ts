import { buildDiaryEntry } from '@/tests/support/training/trainingData';

import { countWeekSessions, getProgrammeWeekNumber } from './trainingWeek';

it.each([
  ['2026-12-08', null],
  ['2026-12-09', 1],
  ['2026-12-13', 1],
  ['2026-12-14', 2],
  ['2027-01-12', 6],
])('numbers the week of %s as %s for a start on Wednesday 2026-12-09', (today, expected) => {
  expect(getProgrammeWeekNumber('2026-12-09', today)).toBe(expected);
});

it('counts only the sessions from Monday to Sunday', () => {
  const dates = ['2027-01-03', '2027-01-04', '2027-01-10', '2027-01-11'];
  const entries = dates.map((date) => buildDiaryEntry({ date }));

  expect(countWeekSessions(entries, '2027-01-10')).toBe(2);
});
