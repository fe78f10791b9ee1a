import { z } from 'zod';

import { editableRecordSchema } from '../common/editableRecord';
import {
  calendarDateSchema,
  documentIdSchema,
  epochMsSchema,
  longTextSchema,
  shortTextSchema,
} from '../common/fields';

export const MAX_SET_COUNT = 200;

export const diarySetSchema = z.object({
  exerciseId: documentIdSchema,
  reps: z.int().min(1).max(1000),
  /** 0 for a body-weight set. */
  loadKg: z.number().min(0).max(1000),
});
export type DiarySet = z.infer<typeof diarySetSchema>;

export const diaryEntrySchema = editableRecordSchema.extend({
  date: calendarDateSchema,
  /** When the workout started. Orders the entries of one date. */
  createdAt: epochMsSchema,
  note: longTextSchema,
  sets: z.array(diarySetSchema).min(1).max(MAX_SET_COUNT),
  /** The programme day that the workout started from, or null for a free workout. */
  programmeDay: z
    .object({ programmeId: documentIdSchema, dayIndex: z.int().min(0), name: shortTextSchema })
    .nullable(),
});
export type DiaryEntry = z.infer<typeof diaryEntrySchema>;
