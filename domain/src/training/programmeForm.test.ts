import {
  getDayValues,
  getNewDayValues,
  getNewItemValues,
  programmeFormSchema,
} from './programmeForm';

function parseItems(items) {
  const days = [{ name: 'Legs', items }];
  return programmeFormSchema.safeParse({ title: 'Strength', startDate: '2027-01-11', days });
}

function parseItem(overrides) {
  return parseItems([{ ...getNewItemValues('squat'), ...overrides }]);
}

function formatDayName(dayNumber) {
  return `Day ${dayNumber}`;
}

describe('programmeFormSchema', () => {
  it.each([
    ['sets', ' 4 ', 4],
    ['reps', ' 8–12 ', '8–12'],
    ['reps', '12/10/8', '12/10/8'],
    ['reps', 'max', 'max'],
    ['loadKg', '62,5', 62.5],
    ['loadKg', ' 62.5 ', 62.5],
    ['loadKg', '', null],
    ['restSec', '0', 0],
  ])('parses %s %j as %j', (fieldName, text, expected) => {
    const { data } = parseItem({ [fieldName]: text });

    expect(data?.days[0]?.items[0]).toHaveProperty(fieldName, expected);
  });

  it.each([
    ['sets', ''],
    ['sets', '0'],
    ['sets', '21'],
    ['sets', '3.5'],
    ['reps', ' '],
    ['reps', '0'],
    ['reps', '-5'],
    ['reps', '1001'],
    ['loadKg', '9 3'],
    ['loadKg', '1e2'],
    ['loadKg', '80kg5'],
    ['loadKg', '1001'],
    ['restSec', '1:30'],
    ['restSec', '3601'],
  ])('reports %s %j on that field only', (fieldName, text) => {
    const { error } = parseItem({ [fieldName]: text });

    expect(error?.issues.map(({ path }) => path)).toEqual([['days', 0, 'items', 0, fieldName]]);
  });

  it('refuses a day with no exercises', () => {
    expect(parseItems([]).error?.issues).toMatchObject([
      { params: { validationCode: 'emptyDay' } },
    ]);
  });

  it('refuses a day with more than 200 sets', () => {
    const items = Array(11).fill({ ...getNewItemValues('squat'), sets: '20' });

    expect(parseItems(items).error?.issues).toMatchObject([
      { params: { validationCode: 'tooManySets' } },
    ]);
  });

  it('reports one mistyped set count on its field, not on the day', () => {
    const { error } = parseItem({ sets: '310' });

    expect(error?.issues.map(({ path }) => path)).toEqual([['days', 0, 'items', 0, 'sets']]);
  });
});

describe('getNewDayValues', () => {
  it('numbers the day by its position', () => {
    expect(getNewDayValues([{ name: 'Legs' }], formatDayName).name).toBe('Day 2');
  });

  it('skips a name that is in use', () => {
    expect(getNewDayValues([{ name: 'Day 2' }], formatDayName).name).toBe('Day 3');
  });
});

describe('getDayValues', () => {
  it.each(['en-GB', 'it-IT'])('returns %s values that parse to the same day', (locale) => {
    const items = [null, 0, 62.5, 1000].map((loadKg) => ({
      exerciseId: 'squat',
      sets: 4,
      reps: '8',
      loadKg,
      restSec: 90,
    }));

    const values = getDayValues({ name: 'Legs', items }, locale);

    expect(parseItems(values.items).data?.days).toEqual([{ name: 'Legs', items }]);
  });
});
