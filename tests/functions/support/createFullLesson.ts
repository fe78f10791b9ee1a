import { getAdminContext } from '@/dev/fixtures/adminContext';
import { createLessonFixture } from '@/dev/fixtures/lessonFixture';
import { writeBooking } from '@/functions/src/bookings/bookingDocuments';
import { buildBooking } from '@/functions/src/bookings/createBooking';
import { runTransaction } from '@/functions/src/common/runTransaction';

/** Creates a lesson with `capacity` bookings, whose members have no account. */
export async function createFullLesson(centre, options) {
  const lesson = await createLessonFixture(centre, { ...options, bookedCount: options.capacity });
  await runTransaction(getAdminContext(), async (context) => {
    for (let index = 0; index < lesson.capacity; index++) {
      writeBooking(context, buildBooking(lesson, `${centre.id}-${index}`, context.now));
    }
  });
  return lesson;
}
