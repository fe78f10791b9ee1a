import { z } from 'zod';

import {
  createIntegerInputSchema,
  createOptionalDecimalInputSchema,
  formatNumberInput,
} from '../common/numberInput';
import { createIssueOptions } from '../common/validationCode';
import { diarySetSchema } from './diaryEntry';
import {
  daySetLimitCheck,
  MAX_DAY_COUNT,
  MAX_ITEM_COUNT,
  programmeDaySchema,
  programmeItemSchema,
  programmeSchema,
  type ProgrammeDay,
} from './programme';

const SINGLE_NUMBER_PATTERN = /^-?\d+$/;

const repCountSchema = createIntegerInputSchema(diarySetSchema.shape.reps);

/** Reps are free text, but a single number must be a count that the member can log. */
function isValidRepsText(text: string): boolean {
  return !SINGLE_NUMBER_PATTERN.test(text) || repCountSchema.safeParse(text).success;
}

const itemFormSchema = programmeItemSchema.extend({
  sets: createIntegerInputSchema(programmeItemSchema.shape.sets),
  reps: programmeItemSchema.shape.reps.refine(isValidRepsText, createIssueOptions('invalidReps')),
  loadKg: createOptionalDecimalInputSchema(programmeItemSchema.shape.loadKg.unwrap()),
  restSec: createIntegerInputSchema(programmeItemSchema.shape.restSec),
});
type ItemFormValues = z.input<typeof itemFormSchema>;

export const dayNameFormSchema = programmeDaySchema.pick({ name: true });

const dayFormSchema = dayNameFormSchema.extend({
  items: z
    .array(itemFormSchema)
    .max(MAX_ITEM_COUNT)
    .refine((items) => items.length > 0, createIssueOptions('emptyDay'))
    .check(daySetLimitCheck),
});
type DayFormValues = z.input<typeof dayFormSchema>;

export const programmeDetailsSchema = programmeSchema.pick({ title: true, startDate: true });

export const programmeFormSchema = programmeDetailsSchema.extend({
  days: z.array(dayFormSchema).min(1).max(MAX_DAY_COUNT),
});
export type ProgrammeFormValues = z.input<typeof programmeFormSchema>;
export type ProgrammeContent = z.output<typeof programmeFormSchema>;

export function getNewItemValues(exerciseId: string): ItemFormValues {
  return { exerciseId, sets: '3', reps: '10', loadKg: '', restSec: '90' };
}

/** Numbers the day by its position, or by the next number whose name is not in use. */
export function getNewDayValues(
  existingDays: readonly { name: string }[],
  formatName: (dayNumber: number) => string,
): DayFormValues {
  const usedNames = new Set(existingDays.map(({ name }) => name));
  let dayNumber = existingDays.length + 1;
  while (usedNames.has(formatName(dayNumber))) dayNumber += 1;
  return { name: formatName(dayNumber), items: [] };
}

export function getDayValues({ name, items }: ProgrammeDay, locale: string): DayFormValues {
  return {
    name,
    items: items.map(({ exerciseId, sets, reps, loadKg, restSec }) => ({
      exerciseId,
      sets: String(sets),
      reps,
      loadKg: loadKg === null ? '' : formatNumberInput(loadKg, locale),
      restSec: String(restSec),
    })),
  };
}
