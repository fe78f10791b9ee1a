import { z } from 'zod';

import { editableRecordSchema } from '../common/editableRecord';
import { calendarDateSchema } from '../common/fields';

export const measurementSchema = editableRecordSchema.extend({
  date: calendarDateSchema,
  weightKg: z.number().min(20).max(300),
  muscleMassKg: z.number().min(0.1).nullable(),
  fatMassKg: z.number().min(0.1).nullable(),
  bodyFatPct: z.number().min(2).max(70).nullable(),
  /** True when `bodyFatPct` was computed from `fatMassKg`, so an edit computes it again. */
  isBodyFatDerived: z.boolean(),
});
export type Measurement = z.infer<typeof measurementSchema>;
