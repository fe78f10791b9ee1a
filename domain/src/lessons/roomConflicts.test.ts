import { DAY_MS, HOUR_MS, MINUTE_MS } from '../common/calendar';
import { getLessonInterval, MAX_DURATION_MIN, type Lesson } from './lesson';
import { findRoomConflicts, getConflictSearchRange, hasRoomConflict } from './roomConflicts';

const START_AT = Date.parse('2027-01-12T18:00Z');
const lesson: Lesson = {
  id: 'pilates',
  centreId: 'aurora',
  title: 'Pilates',
  startAt: START_AT,
  durationMin: 60,
  room: 'Attività 1',
  instructor: 'Sara',
  capacity: 10,
  bookedCount: 0,
  state: 'scheduled',
};

function hasConflictWith(overrides: Partial<Lesson>) {
  return hasRoomConflict(lesson, [lesson, { ...lesson, id: 'other', ...overrides }]);
}

it.each(['ATTIVITÀ 1', 'attivita 1', ' Attività  1 ', 'Attività1'])(
  'treats %j as the same room',
  (room) => {
    expect(hasConflictWith({ room })).toBe(true);
  },
);

it('ignores another room', () => {
  expect(hasConflictWith({ room: 'Attività 10' })).toBe(false);
});

it('reports an overlap of one minute', () => {
  expect(hasConflictWith({ startAt: START_AT + 59 * MINUTE_MS })).toBe(true);
});

it.each([-HOUR_MS, HOUR_MS])('ignores an adjacent lesson at offset %d ms', (offsetMs) => {
  expect(hasConflictWith({ startAt: START_AT + offsetMs })).toBe(false);
});

it('treats the room of a cancelled lesson as free', () => {
  expect(hasConflictWith({ state: 'cancelled' })).toBe(false);
});

it('reports no conflict for a cancelled lesson', () => {
  expect(hasRoomConflict({ ...lesson, id: 'other', state: 'cancelled' }, [lesson])).toBe(false);
});

it('finds a conflict in a later interval', () => {
  const intervals = [START_AT - 7 * DAY_MS, START_AT].map((startAt) =>
    getLessonInterval({ startAt, durationMin: 30 }),
  );

  expect(findRoomConflicts([lesson], { room: lesson.room, intervals })).toEqual([lesson]);
});

it('searches back by the longest duration and no further', () => {
  expect(getConflictSearchRange(getLessonInterval(lesson))).toEqual({
    startAt: START_AT - MAX_DURATION_MIN * MINUTE_MS,
    endAt: START_AT + HOUR_MS,
  });
});
