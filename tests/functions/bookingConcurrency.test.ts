import { closeAdminClients } from '@/dev/fixtures/adminContext';
import { createCentreFixture } from '@/dev/fixtures/centreFixture';
import { createLessonFixture } from '@/dev/fixtures/lessonFixture';
import { createMemberFixture } from '@/dev/fixtures/memberFixture';

import { callAsAccount, collectOutcomes } from './support/callableClient';
import { queryFields, readFields } from './support/storedDocuments';

let centre;

beforeAll(async () => {
  centre = await createCentreFixture();
});

afterAll(closeAdminClients);

function bookLesson(member, lesson) {
  return callAsAccount(member, 'bookLesson', { lessonId: lesson.id });
}

it('accepts one of three simultaneous requests when 9 of 10 are booked', async () => {
  const lesson = await createLessonFixture(centre, { capacity: 10, bookedCount: 9 });
  const members = await Promise.all(Array.from({ length: 3 }, () => createMemberFixture(centre)));

  const outcomes = await collectOutcomes(members.map((member) => bookLesson(member, lesson)));

  expect(outcomes).toEqual(['lessonFull', 'lessonFull', 'success']);
  expect(await readFields(`lessons/${lesson.id}`)).toHaveProperty('bookedCount', 10);
  expect(await queryFields('bookings', 'lessonId', lesson.id)).toHaveLength(1);
});

it('accepts one of a member’s simultaneous requests for two overlapping lessons', async () => {
  const lessons = [await createLessonFixture(centre), await createLessonFixture(centre)];
  const member = await createMemberFixture(centre);

  const outcomes = await collectOutcomes(lessons.map((lesson) => bookLesson(member, lesson)));

  expect(outcomes).toEqual(['bookingOverlap', 'success']);
});
