import { IANAZone } from 'luxon';
import { z } from 'zod';

import { documentIdSchema, shortTextSchema } from '../common/fields';
import { createIssueOptions } from '../common/validationCode';

export const DEFAULT_BOOKING_CANCEL_HOURS = 2;
export const DEFAULT_BOOKING_OPEN_DAYS = 7;

export const languageSchema = z.enum(['en', 'it']);
export type Language = z.infer<typeof languageSchema>;

const timezoneSchema = z
  .string()
  .trim()
  .refine((timezone) => IANAZone.isValidZone(timezone), createIssueOptions('invalidTimezone'));

export const centreSchema = z.object({
  id: documentIdSchema,
  name: shortTextSchema,
  timezone: timezoneSchema,
  bookingCancelHours: z.int().min(0).max(168),
  bookingOpenDays: z.int().min(1).max(365),
});
export type Centre = z.infer<typeof centreSchema>;
