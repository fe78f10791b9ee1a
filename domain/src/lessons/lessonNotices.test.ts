import { buildBooking, buildLesson, START_AT } from '@/tests/support/lessons/lessonData';

import { DAY_MS, HOUR_MS } from '../common/calendar';
import { listLessonNotices } from './lessonNotices';

const NOW = START_AT - DAY_MS;

function buildChangedBooking(state, noticeFields) {
  const notice = { previousStartAt: START_AT - HOUR_MS, createdAt: NOW, ...noticeFields };
  return buildBooking(buildLesson(), { state, notice });
}

it('lists the notice of a cancelled lesson', () => {
  const booking = buildChangedBooking('cancelled', { kind: 'cancelled' });
  expect(listLessonNotices([booking], NOW)).toMatchObject([
    { kind: 'cancelled', title: 'Pilates' },
  ]);
});

it('omits a booking without a notice', () => {
  expect(listLessonNotices([buildBooking(buildLesson())], NOW)).toEqual([]);
});

it('omits a move once the member has cancelled the booking', () => {
  expect(listLessonNotices([buildChangedBooking('cancelled', { kind: 'moved' })], NOW)).toEqual([]);
});

it('lists a move for an attended booking before the lesson starts', () => {
  const booking = buildChangedBooking('attended', { kind: 'moved' });
  expect(listLessonNotices([booking], START_AT - 1)).toHaveLength(1);
});

it('omits a move for an attended booking once the lesson starts', () => {
  const booking = buildChangedBooking('attended', { kind: 'moved' });
  expect(listLessonNotices([booking], START_AT)).toEqual([]);
});

it('omits a notice at the end of the lesson', () => {
  const booking = buildChangedBooking('cancelled', { kind: 'cancelled' });
  expect(listLessonNotices([booking], booking.endAt)).toEqual([]);
});

it('keeps a move to an earlier time until the previous start', () => {
  const previousStartAt = START_AT + DAY_MS;
  const booking = buildChangedBooking('noShow', { kind: 'moved', previousStartAt });
  expect(listLessonNotices([booking], previousStartAt - 1)).toHaveLength(1);
});

it('gives a second move of the same lesson another id', () => {
  const firstMove = buildChangedBooking('booked', { kind: 'moved' });
  const secondMove = buildChangedBooking('booked', { kind: 'moved', createdAt: NOW + 1 });
  const [firstNotice, secondNotice] = listLessonNotices([firstMove, secondMove], NOW);
  expect(secondNotice.id).not.toBe(firstNotice.id);
});
