import { z } from 'zod';

import {
  calendarDateSchema,
  documentIdSchema,
  epochMsSchema,
  scheduleYearCheck,
  shortTextSchema,
} from '../common/fields';
import { createIssueOptions } from '../common/validationCode';
import { diarySetSchema, MAX_SET_COUNT } from './diaryEntry';

export const MAX_DAY_COUNT = 14;
export const MAX_ITEM_COUNT = 30;

export const programmeItemSchema = z.strictObject({
  exerciseId: documentIdSchema,
  sets: z.int().min(1).max(20),
  /** As the coach writes it: `8`, `8-12`, `12/10/8` or `max`. */
  reps: shortTextSchema,
  loadKg: diarySetSchema.shape.loadKg.nullable(),
  restSec: z.int().min(0).max(3600),
});
export type ProgrammeItem = z.infer<typeof programmeItemSchema>;

export function countPlannedSets(items: Pick<ProgrammeItem, 'sets'>[]): number {
  return items.reduce((setCount, { sets }) => setCount + sets, 0);
}

/** A day prefills one diary entry, so its items share that entry's limit. */
export const daySetLimitCheck = z.refine<Pick<ProgrammeItem, 'sets'>[]>(
  (items) => countPlannedSets(items) <= MAX_SET_COUNT,
  {
    ...createIssueOptions('tooManySets', { limit: MAX_SET_COUNT }),
    // The sum is meaningful only when every item is valid.
    when: ({ issues }) => issues.length === 0,
  },
);

export const programmeDaySchema = z.strictObject({
  name: shortTextSchema,
  items: z.array(programmeItemSchema).min(1).max(MAX_ITEM_COUNT).check(daySetLimitCheck),
});
export type ProgrammeDay = z.infer<typeof programmeDaySchema>;

export const programmeSchema = z.object({
  id: documentIdSchema,
  centreId: documentIdSchema,
  memberId: documentIdSchema,
  title: shortTextSchema,
  startDate: calendarDateSchema.check(scheduleYearCheck),
  /** True for at most one programme of each member. */
  active: z.boolean(),
  days: z.array(programmeDaySchema).min(1).max(MAX_DAY_COUNT),
  updatedAt: epochMsSchema,
});
export type Programme = z.infer<typeof programmeSchema>;
