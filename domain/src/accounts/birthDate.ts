import type { CalendarDate } from '../common/fields';
import type { ValidationCode } from '../common/validationCode';

const MIN_BIRTH_DATE = '1900-01-01';

/** Returns the rule that `birthDate` breaks, or null when it is valid. */
export function findBirthDateViolation(
  birthDate: CalendarDate,
  today: CalendarDate,
): ValidationCode | null {
  if (birthDate < MIN_BIRTH_DATE) return 'invalidDate';
  if (birthDate > today) return 'dateInFuture';
  return null;
}
