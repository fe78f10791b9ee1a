import type { z } from 'zod';

import { createIntegerInputSchema } from '../common/numberInput';
import { centreSchema, type Centre } from './centre';

export const centreFormSchema = centreSchema.pick({ name: true, timezone: true }).extend({
  bookingCancelHours: createIntegerInputSchema(centreSchema.shape.bookingCancelHours),
  bookingOpenDays: createIntegerInputSchema(centreSchema.shape.bookingOpenDays),
});
export type CentreFormValues = z.input<typeof centreFormSchema>;
export type CentreSettings = z.output<typeof centreFormSchema>;

export function getCentreFormValues(centre: Centre): CentreFormValues {
  return {
    name: centre.name,
    timezone: centre.timezone,
    bookingCancelHours: String(centre.bookingCancelHours),
    bookingOpenDays: String(centre.bookingOpenDays),
  };
}
