import { z } from 'zod';

import { documentIdSchema, scheduleYearCheck } from '../common/fields';
import { bookingStateSchema } from './booking';
import { lessonSchema, MAX_WEEK_COUNT } from './lesson';

const { title, durationMin, room, instructor, capacity } = lessonSchema.shape;
const editableFields = {
  title,
  startAt: z.iso.datetime({ offset: true }).check(scheduleYearCheck),
  durationMin,
  room,
  instructor,
  capacity,
};

const lessonAction = { input: z.strictObject({ lessonId: documentIdSchema }), output: z.null() };

export const lessonCallables = {
  bookLesson: lessonAction,
  /** Cancels the caller's own booking. */
  cancelLesson: lessonAction,
  cancelTimetableLesson: lessonAction,
  createLessons: {
    input: z.strictObject({
      /** The lesson ids derive from it, so a repeated request creates nothing twice. */
      requestId: documentIdSchema.max(64),
      ...editableFields,
      weekCount: z.int().min(1).max(MAX_WEEK_COUNT),
    }),
    output: z.object({ lessonIds: z.array(documentIdSchema) }),
  },
  updateLesson: {
    input: z.strictObject({ lessonId: documentIdSchema, ...editableFields }),
    output: z.null(),
  },
  setBookingState: {
    input: z.strictObject({
      lessonId: documentIdSchema,
      memberId: documentIdSchema,
      state: bookingStateSchema,
    }),
    output: z.null(),
  },
};
