import { z } from 'zod';

import { MINUTE_MS } from '../common/calendar';
import { documentIdSchema, epochMsSchema, shortTextSchema, type EpochMs } from '../common/fields';

export const MAX_DURATION_MIN = 480;
export const MAX_CAPACITY = 400;
export const MAX_WEEK_COUNT = 52;

export const lessonSchema = z.object({
  id: documentIdSchema,
  centreId: documentIdSchema,
  title: shortTextSchema,
  startAt: epochMsSchema,
  durationMin: z.int().min(5).max(MAX_DURATION_MIN),
  room: shortTextSchema,
  instructor: shortTextSchema,
  capacity: z.int().min(1).max(MAX_CAPACITY),
  /** The number of this lesson's bookings whose state is not `cancelled`. */
  bookedCount: z.int(),
  state: z.enum(['scheduled', 'cancelled']),
});
export type Lesson = z.infer<typeof lessonSchema>;

export interface TimeInterval {
  startAt: EpochMs;
  /** Exclusive, so a lesson may start when another ends. */
  endAt: EpochMs;
}

export function getLessonInterval({
  startAt,
  durationMin,
}: Pick<Lesson, 'startAt' | 'durationMin'>): TimeInterval {
  return { startAt, endAt: startAt + durationMin * MINUTE_MS };
}

export function hasOverlap(first: TimeInterval, second: TimeInterval): boolean {
  return first.startAt < second.endAt && second.startAt < first.endAt;
}
