import { createBirthDatePartsSchema, isBirthDatePartComplete } from './birthDateParts';

const schema = createBirthDatePartsSchema('2027-01-10');

describe('createBirthDatePartsSchema', () => {
  it.each([
    ['14', '03', '1994', '1994-03-14'],
    ['4', '3', '1994', '1994-03-04'],
    [' 4', '3 ', '1994', '1994-03-04'],
    ['29', '2', '2000', '2000-02-29'],
    ['10', '1', '2027', '2027-01-10'],
  ])('parses day %j, month %j and year %j as %s', (day, month, year, expectedDate) => {
    expect(schema.parse({ day, month, year })).toBe(expectedDate);
  });

  it.each([
    ['31', '4', '1994', 'invalidDate'],
    ['29', '2', '1995', 'invalidDate'],
    ['3', '14', '1994', 'invalidDate'],
    ['0', '3', '1994', 'invalidDate'],
    ['14', '', '1994', 'invalidDate'],
    ['14', '3', '94', 'invalidDate'],
    ['1e', '3', '1994', 'invalidDate'],
    ['31', '12', '1899', 'invalidDate'],
    ['11', '1', '2027', 'dateInFuture'],
  ])('rejects day %j, month %j and year %j with %s', (day, month, year, validationCode) => {
    const { error } = schema.safeParse({ day, month, year });

    expect(error?.issues).toMatchObject([{ params: { validationCode } }]);
  });

  it('reports three empty parts as a missing value', () => {
    const { error } = schema.safeParse({ day: '', month: '', year: '' });

    expect(error?.issues).toMatchObject([{ code: 'too_small' }]);
  });
});

describe('isBirthDatePartComplete', () => {
  it.each([
    ['day', '3', false],
    ['day', '4', true],
    ['day', '03', true],
    ['month', '1', false],
    ['month', '2', true],
    ['month', '12', true],
    ['year', '199', false],
    ['year', '1994', true],
  ] as const)('for %s %j returns %s', (partName, text, expectedResult) => {
    expect(isBirthDatePartComplete(partName, text)).toBe(expectedResult);
  });
});
