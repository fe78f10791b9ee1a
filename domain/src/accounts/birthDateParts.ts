import { z } from 'zod';

import { calendarDateSchema, type CalendarDate } from '../common/fields';
import { createIssueOptions } from '../common/validationCode';
import { findBirthDateViolation } from './birthDate';

const birthDatePartsSchema = z.object({
  day: z.string().trim(),
  month: z.string().trim(),
  year: z.string().trim(),
});
/** A date of birth as typed into three number fields. */
export type BirthDateParts = z.infer<typeof birthDatePartsSchema>;

const COMPLETE_PART_PATTERNS: Record<keyof BirthDateParts, RegExp> = {
  day: /^(\d{2}|[4-9])$/,
  month: /^(\d{2}|[2-9])$/,
  year: /^\d{4}$/,
};

/** Returns whether no further digit can follow `text`, so that focus can move to the next field. */
export function isBirthDatePartComplete(partName: keyof BirthDateParts, text: string): boolean {
  return COMPLETE_PART_PATTERNS[partName].test(text);
}

/** Returns `YYYY-MM-DD`, not yet validated, or an empty string when every part is empty. */
function joinBirthDateParts({ day, month, year }: BirthDateParts): string {
  if (day === '' && month === '' && year === '') return '';
  return `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
}

export function createBirthDatePartsSchema(
  today: CalendarDate,
): z.ZodType<CalendarDate, BirthDateParts> {
  const birthDateSchema = z
    .string()
    .min(1, { abort: true })
    .superRefine((birthDate, context) => {
      const violation = calendarDateSchema.safeParse(birthDate).success
        ? findBirthDateViolation(birthDate, today)
        : 'invalidDate';
      if (violation) context.addIssue({ code: 'custom', ...createIssueOptions(violation) });
    });
  return birthDatePartsSchema.transform(joinBirthDateParts).pipe(birthDateSchema);
}
