import { z } from 'zod';

import { documentIdSchema, epochMsSchema } from '../common/fields';

export const bookingStateSchema = z.enum(['booked', 'cancelled', 'attended', 'noShow']);
export type BookingState = z.infer<typeof bookingStateSchema>;

const bookingNoticeSchema = z.object({
  kind: z.enum(['cancelled', 'moved']),
  /** The lesson's start before the change. */
  previousStartAt: epochMsSchema,
  createdAt: epochMsSchema,
});
export type BookingNotice = z.infer<typeof bookingNoticeSchema>;

/** `title`, `startAt` and `endAt` are copies that an edit of the lesson updates. */
export const bookingSchema = z.object({
  id: z.string(),
  lessonId: documentIdSchema,
  memberId: documentIdSchema,
  centreId: documentIdSchema,
  state: bookingStateSchema,
  createdAt: epochMsSchema,
  title: z.string(),
  startAt: epochMsSchema,
  endAt: epochMsSchema,
  /** Set when staff cancel or move the lesson. */
  notice: bookingNoticeSchema.nullable(),
  /** True once staff have set the attendance, which a presence then no longer changes. */
  isCorrectedByStaff: z.boolean(),
});
export type Booking = z.infer<typeof bookingSchema>;

/** One id for each lesson and member, so a repeated request addresses the same document. */
export function getBookingId(lessonId: string, memberId: string): string {
  return `${lessonId}_${memberId}`;
}
