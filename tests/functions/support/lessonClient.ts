import { bookingSchema, getBookingId } from '@varco/domain/lessons/booking';
import { lessonSchema } from '@varco/domain/lessons/lesson';

import { readDocument } from '@/dev/fixtures/readDocument';

import { callAsAccount } from './callableClient';

export function readLesson({ id }) {
  return readDocument(`lessons/${id}`, lessonSchema);
}

export function readBooking(lesson, member) {
  return readDocument(`bookings/${getBookingId(lesson.id, member.userId)}`, bookingSchema);
}

/** Returns the state of a booking together with `bookedCount` of its lesson. */
export async function readBookingSummary(lesson, member) {
  const { state } = await readBooking(lesson, member);
  const { bookedCount } = await readLesson(lesson);
  return { state, bookedCount };
}

export const BOOKED_SUMMARY = { state: 'booked', bookedCount: 1 };
export const CANCELLED_SUMMARY = { state: 'cancelled', bookedCount: 0 };

export function buildUpdateInput({ id, title, startAt, durationMin, room, instructor, capacity }) {
  return {
    lessonId: id,
    title,
    startAt: new Date(startAt).toISOString(),
    durationMin,
    room,
    instructor,
    capacity,
  };
}

export function bookLesson(member, lesson) {
  return callAsAccount(member, 'bookLesson', { lessonId: lesson.id });
}

export function cancelLesson(member, lesson) {
  return callAsAccount(member, 'cancelLesson', { lessonId: lesson.id });
}

export function updateLesson(staff, lesson, changes) {
  return callAsAccount(staff, 'updateLesson', buildUpdateInput({ ...lesson, ...changes }));
}

export function cancelTimetableLesson(staff, lesson) {
  return callAsAccount(staff, 'cancelTimetableLesson', { lessonId: lesson.id });
}

export function setBookingState(staff, lesson, member, state) {
  return callAsAccount(staff, 'setBookingState', {
    lessonId: lesson.id,
    memberId: member.userId,
    state,
  });
}
