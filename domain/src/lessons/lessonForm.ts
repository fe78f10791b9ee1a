import { DateTime } from 'luxon';
import { z } from 'zod';

import { addDays, DAYS_PER_WEEK, getCalendarDate, getInstant, HOUR_MS } from '../common/calendar';
import {
  calendarDateSchema,
  scheduleYearCheck,
  type CalendarDate,
  type EpochMs,
} from '../common/fields';
import { createIntegerInputSchema } from '../common/numberInput';
import { createIssueOptions } from '../common/validationCode';
import { getLessonInterval, lessonSchema, type Lesson, type TimeInterval } from './lesson';
import { lessonCallables } from './lessonCallables';
import { listWeeklyStarts } from './weeklyRepeat';

const DEFAULT_TIME = '09:00';
const DEFAULT_DURATION_MIN = 60;

const fieldsSchema = lessonSchema.pick({ title: true, room: true, instructor: true }).extend({
  date: calendarDateSchema.check(scheduleYearCheck),
  time: z.iso.time({ precision: z.TimePrecision.Minute }),
  durationMin: createIntegerInputSchema(lessonSchema.shape.durationMin),
  capacity: createIntegerInputSchema(lessonSchema.shape.capacity),
  weekCount: createIntegerInputSchema(lessonCallables.createLessons.input.shape.weekCount),
});
const scheduleSchema = fieldsSchema.pick({
  date: true,
  time: true,
  durationMin: true,
  weekCount: true,
});

export type LessonFormValues = z.input<typeof fieldsSchema>;

export interface LessonDraft extends Pick<
  Lesson,
  'title' | 'startAt' | 'durationMin' | 'room' | 'instructor' | 'capacity'
> {
  weekCount: number;
}

type LocalStart = Pick<LessonFormValues, 'date' | 'time'>;

function getLocalStart(startAt: EpochMs, timezone: string): LocalStart {
  return {
    date: getCalendarDate(startAt, timezone),
    time: DateTime.fromMillis(startAt, { zone: timezone, numberingSystem: 'latn' }).toFormat(
      'HH:mm',
    ),
  };
}

/**
 * @param storedStartAt The start of the edited lesson. It is kept while the date and time are
 * unchanged, because a local time is ambiguous in the hour that repeats when daylight saving ends.
 */
export function createLessonFormSchema(
  timezone: string,
  storedStartAt?: EpochMs,
): z.ZodType<LessonDraft, LessonFormValues> {
  function isSameStart(startAt: EpochMs, { date, time }: LocalStart): boolean {
    const localStart = getLocalStart(startAt, timezone);
    return localStart.date === date && localStart.time === time;
  }

  return fieldsSchema
    .refine((fields) => isSameStart(getInstant(fields.date, fields.time, timezone), fields), {
      path: ['time'],
      ...createIssueOptions('nonexistentTime'),
    })
    .transform(({ date, time, ...fields }) => {
      const isUnmoved = storedStartAt !== undefined && isSameStart(storedStartAt, { date, time });
      return { ...fields, startAt: isUnmoved ? storedStartAt : getInstant(date, time, timezone) };
    });
}

/** Proposes the morning of `date`, or the next full hour if that has passed. */
export function getNewLessonValues(
  date: CalendarDate,
  now: EpochMs,
  timezone: string,
): LessonFormValues {
  const nextHour = DateTime.fromMillis(now + HOUR_MS, { zone: timezone }).startOf('hour');
  const startAt = Math.max(getInstant(date, DEFAULT_TIME, timezone), nextHour.toMillis());
  return {
    ...getLocalStart(startAt, timezone),
    title: '',
    room: '',
    instructor: '',
    durationMin: String(DEFAULT_DURATION_MIN),
    capacity: '',
    weekCount: '1',
  };
}

export function getLessonValues(lesson: Lesson, timezone: string): LessonFormValues {
  return {
    ...getLocalStart(lesson.startAt, timezone),
    title: lesson.title,
    room: lesson.room,
    instructor: lesson.instructor,
    durationMin: String(lesson.durationMin),
    capacity: String(lesson.capacity),
    weekCount: '1',
  };
}

/** Proposes the same weekday and time in the first later week in which they are still to come. */
export function getDuplicateLessonValues(
  lesson: Lesson,
  now: EpochMs,
  timezone: string,
): LessonFormValues {
  const values = getLessonValues(lesson, timezone);
  let date = addDays(values.date, DAYS_PER_WEEK);
  while (getInstant(date, values.time, timezone) <= now) date = addDays(date, DAYS_PER_WEEK);
  return { ...values, date };
}

/** Returns one interval for each week, or none while the duration is invalid. */
export function listFormIntervals(
  values: z.input<typeof scheduleSchema>,
  timezone: string,
): TimeInterval[] {
  const schedule = scheduleSchema.safeParse(values).data;
  if (!schedule) return [];
  const { date, time, durationMin, weekCount } = schedule;
  return listWeeklyStarts(getInstant(date, time, timezone), weekCount, timezone).map((startAt) =>
    getLessonInterval({ startAt, durationMin }),
  );
}

/** Returns whether `lesson` equals one of the lessons that `draft` creates. */
export function isDraftOccurrence(lesson: Lesson, draft: LessonDraft, timezone: string): boolean {
  const sharedFields = ['title', 'durationMin', 'room', 'instructor', 'capacity'] as const;
  return (
    sharedFields.every((name) => lesson[name] === draft[name]) &&
    listWeeklyStarts(draft.startAt, draft.weekCount, timezone).includes(lesson.startAt)
  );
}
