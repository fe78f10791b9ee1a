import {
  buildDiaryEntry,
  buildProgramme,
  buildProgrammeDay,
  buildSet,
} from '@/tests/support/training/trainingData';

import { selectNextDayIndex } from './nextDay';

const PROGRAMME = buildProgramme();
const [LEGS, PUSH, PULL] = PROGRAMME.days;

function buildDayEntry(dayIndex, date = '2027-01-12', programme = PROGRAMME) {
  const { name, items } = programme.days[dayIndex];
  return buildDiaryEntry({
    date,
    programmeDay: { programmeId: programme.id, dayIndex, name },
    sets: items.map(({ exerciseId }) => buildSet(60, 8, exerciseId)),
  });
}

function getNextDayName(entries, days = PROGRAMME.days) {
  return days[selectNextDayIndex(buildProgramme({ days }), entries)].name;
}

it('suggests the first day for an empty diary', () => {
  expect(getNextDayName([])).toBe('Legs');
});

it('suggests the day after the latest logged one', () => {
  expect(getNextDayName([buildDayEntry(1, '2027-01-10'), buildDayEntry(0)])).toBe('Push');
});

it('wraps from the last day to the first', () => {
  expect(getNextDayName([buildDayEntry(2)])).toBe('Legs');
});

it('ignores a later free workout', () => {
  expect(getNextDayName([buildDayEntry(1), buildDiaryEntry({ date: '2027-01-13' })])).toBe('Pull');
});

it('ignores the entries of another programme', () => {
  const entry = buildDayEntry(0, '2027-01-12', buildProgramme({ id: 'previous' }));
  expect(getNextDayName([entry])).toBe('Legs');
});

it('follows the logged day after the days are reordered', () => {
  expect(getNextDayName([buildDayEntry(0)], [PUSH, LEGS, PULL])).toBe('Pull');
});

it('matches a moved and renamed day by its exercises', () => {
  expect(getNextDayName([buildDayEntry(0)], [PUSH, { ...LEGS, name: 'Lower' }, PULL])).toBe('Pull');
});

it('matches a day with replaced exercises by its name', () => {
  const days = [PUSH, buildProgrammeDay('Legs', ['lunge']), PULL];
  expect(getNextDayName([buildDayEntry(0)], days)).toBe('Pull');
});

it('distinguishes reordered days with one name by their exercises', () => {
  const days = [buildProgrammeDay('Legs', ['lunge']), PUSH, LEGS, PULL];
  expect(getNextDayName([buildDayEntry(0)], days)).toBe('Pull');
});

it('distinguishes identical days by their index', () => {
  const days = [LEGS, PUSH, LEGS, PULL];
  const entry = buildDayEntry(2, '2027-01-12', buildProgramme({ days }));
  expect(getNextDayName([entry], days)).toBe('Pull');
});

it('keeps the index of a partly logged day when a shorter day has the same name', () => {
  const days = [buildProgrammeDay('Legs', ['squat', 'lunge']), PUSH, LEGS, PULL];
  expect(getNextDayName([buildDayEntry(0)], days)).toBe('Push');
});

it('continues from the previous entry when the logged day was removed', () => {
  const entries = [buildDayEntry(0, '2027-01-10'), buildDayEntry(1)];
  expect(getNextDayName(entries, [LEGS, PULL])).toBe('Pull');
});
