import { listWeeklyStarts } from './weeklyRepeat';

it.each([
  ['returns only startAt for one week', ['2027-01-12T18:30+01:00']],
  ['continues into the next year', ['2026-12-29T18:30+01:00', '2027-01-05T18:30+01:00']],
  [
    'keeps the local time when daylight saving starts',
    ['2027-03-23T18:30+01:00', '2027-03-30T18:30+02:00'],
  ],
  [
    'keeps the local time when daylight saving ends',
    ['2027-10-26T18:30+02:00', '2027-11-02T18:30+01:00'],
  ],
  [
    'shifts only the week in which the local time does not exist',
    ['2027-03-21T02:30+01:00', '2027-03-28T03:30+02:00', '2027-04-04T02:30+02:00'],
  ],
])('%s', (_, isoStarts) => {
  const expected = isoStarts.map(Date.parse);

  expect(listWeeklyStarts(Math.min(...expected), expected.length, 'Europe/Rome')).toEqual(expected);
});
