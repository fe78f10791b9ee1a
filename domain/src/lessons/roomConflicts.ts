import { MINUTE_MS } from '../common/calendar';
import { normalizeSearchText } from '../common/searchText';
import {
  getLessonInterval,
  hasOverlap,
  MAX_DURATION_MIN,
  type Lesson,
  type TimeInterval,
} from './lesson';

interface RoomUsage {
  room: string;
  intervals: readonly TimeInterval[];
  /** The lesson that uses the room, which does not conflict with itself. */
  lessonId?: string;
}

/** Returns the range that contains the `startAt` of every lesson that can overlap `interval`. */
export function getConflictSearchRange({ startAt, endAt }: TimeInterval): TimeInterval {
  return { startAt: startAt - MAX_DURATION_MIN * MINUTE_MS, endAt };
}

/** Returns the scheduled `lessons` that occupy `room` during any of `intervals`. */
export function findRoomConflicts(
  lessons: readonly Lesson[],
  { room, intervals, lessonId }: RoomUsage,
): Lesson[] {
  const normalizedRoom = normalizeSearchText(room);
  return lessons.filter(
    (lesson) =>
      lesson.id !== lessonId &&
      lesson.state === 'scheduled' &&
      intervals.some((interval) => hasOverlap(interval, getLessonInterval(lesson))) &&
      normalizeSearchText(lesson.room) === normalizedRoom,
  );
}

export function hasRoomConflict(lesson: Lesson, lessons: readonly Lesson[]): boolean {
  const usage = { room: lesson.room, intervals: [getLessonInterval(lesson)], lessonId: lesson.id };
  return lesson.state === 'scheduled' && findRoomConflicts(lessons, usage).length > 0;
}
