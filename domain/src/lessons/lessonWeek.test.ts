import { filterByStartDate, getWeekInterval } from './lessonWeek';

it('bounds a week by local midnights across a daylight-saving change', () => {
  expect(getWeekInterval('2027-03-22', 'Europe/Rome')).toEqual({
    startAt: Date.parse('2027-03-22T00:00:00+01:00'),
    endAt: Date.parse('2027-03-29T00:00:00+02:00'),
  });
});

it('assigns a lesson to its day in the given timezone', () => {
  const beforeMidnight = { startAt: Date.parse('2027-01-11T22:59:00Z') };
  const atMidnight = { startAt: Date.parse('2027-01-11T23:00:00Z') };
  expect(filterByStartDate([beforeMidnight, atMidnight], '2027-01-12', 'Europe/Rome')).toEqual([
    atMidnight,
  ]);
});
