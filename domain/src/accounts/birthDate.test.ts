import { findBirthDateViolation } from './birthDate';

const TODAY = '2027-01-10';

it.each(['1900-01-01', TODAY])('accepts %s', (birthDate) => {
  expect(findBirthDateViolation(birthDate, TODAY)).toBeNull();
});

it('reports a date before 1900 as invalid', () => {
  expect(findBirthDateViolation('1899-12-31', TODAY)).toBe('invalidDate');
});

it('reports a date after today as in the future', () => {
  expect(findBirthDateViolation('2027-01-11', TODAY)).toBe('dateInFuture');
});
