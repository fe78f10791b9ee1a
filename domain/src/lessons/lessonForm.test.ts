import type { Lesson } from './lesson';
import {
  createLessonFormSchema,
  getDuplicateLessonValues,
  getLessonValues,
  getNewLessonValues,
  listFormIntervals,
} from './lessonForm';

const TIMEZONE = 'Europe/Rome';
const fields = {
  title: 'Yoga',
  startAt: Date.parse('2027-01-12T18:30+01:00'),
  durationMin: 45,
  room: 'Studio 1',
  instructor: 'Elena',
  capacity: 12,
};
const lesson: Lesson = {
  ...fields,
  id: 'yoga',
  centreId: 'aurora',
  bookedCount: 3,
  state: 'scheduled',
};
const values = getLessonValues(lesson, TIMEZONE);

describe('createLessonFormSchema', () => {
  const schema = createLessonFormSchema(TIMEZONE);

  it('restores the fields of a lesson from its form values', () => {
    expect(schema.parse(values)).toEqual({ ...fields, weekCount: 1 });
  });

  it.each([
    ['title', ' '],
    ['capacity', '0'],
    ['capacity', '401'],
    ['capacity', '1,000'],
    ['durationMin', '4'],
    ['durationMin', '481'],
    ['weekCount', '53'],
  ])('refuses %s %j', (name, text) => {
    expect(schema.safeParse({ ...values, [name]: text }).error?.issues).toMatchObject([
      { path: [name] },
    ]);
  });

  it('refuses a time that daylight saving skips', () => {
    const { error } = schema.safeParse({ ...values, date: '2027-03-28', time: '02:30' });

    expect(error?.issues).toMatchObject([
      { path: ['time'], params: { validationCode: 'nonexistentTime' } },
    ]);
  });

  it.each(['2027-10-31T02:30+02:00', '2027-10-31T02:30+01:00'])(
    'keeps the ambiguous start %s of an unmoved lesson',
    (isoStart) => {
      const startAt = Date.parse(isoStart);
      const unmovedValues = getLessonValues({ ...lesson, startAt }, TIMEZONE);

      expect(createLessonFormSchema(TIMEZONE, startAt).parse(unmovedValues).startAt).toBe(startAt);
    },
  );
});

describe('getNewLessonValues', () => {
  it.each([
    ['the morning of a future day', '2027-01-11T14:20+01:00', '2027-01-12', '09:00'],
    ['the next full hour today', '2027-01-12T14:20+01:00', '2027-01-12', '15:00'],
    ['today in place of a past day', '2027-01-14T14:20+01:00', '2027-01-14', '15:00'],
  ])('proposes %s', (_, isoNow, date, time) => {
    expect(getNewLessonValues('2027-01-12', Date.parse(isoNow), TIMEZONE)).toMatchObject({
      date,
      time,
    });
  });
});

describe('getDuplicateLessonValues', () => {
  it.each([
    ['the following week for a future lesson', '2027-01-10T12:00Z', '2027-01-19'],
    ['the next same weekday for an old lesson', '2027-02-03T12:00Z', '2027-02-09'],
  ])('proposes %s', (_, isoNow, date) => {
    expect(getDuplicateLessonValues(lesson, Date.parse(isoNow), TIMEZONE)).toEqual({
      ...values,
      date,
    });
  });
});

describe('listFormIntervals', () => {
  it('returns one interval for each week', () => {
    expect(listFormIntervals({ ...values, weekCount: '3' }, TIMEZONE)).toHaveLength(3);
  });

  it('returns none while the duration is blank', () => {
    expect(listFormIntervals({ ...values, durationMin: '' }, TIMEZONE)).toEqual([]);
  });
});
