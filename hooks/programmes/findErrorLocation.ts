import type { ProgrammeFormValues } from '@varco/domain/training/programmeForm';
import type { FieldErrors } from 'react-hook-form';

interface ErrorLocation {
  dayIndex: number;
  /** Null when the day itself is invalid, because it has no exercises. */
  itemIndex: number | null;
}

/** The errors of a field array are a sparse array, or one object if the array itself is invalid. */
function findFirstErrorIndex(arrayErrors: unknown): number | null {
  const index = Array.isArray(arrayErrors) ? arrayErrors.findIndex(Boolean) : -1;
  return index === -1 ? null : index;
}

/** Returns the first invalid exercise or day, or null if every day is valid. */
export function findErrorLocation(errors: FieldErrors<ProgrammeFormValues>): ErrorLocation | null {
  const dayIndex = findFirstErrorIndex(errors.days);
  if (dayIndex === null) return null;
  return { dayIndex, itemIndex: findFirstErrorIndex(errors.days?.[dayIndex]?.items) };
}
