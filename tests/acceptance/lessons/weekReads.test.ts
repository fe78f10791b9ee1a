import { screen } from '@testing-library/react-native';
import {
  addDays,
  DAYS_PER_WEEK,
  getCalendarDate,
  getInstant,
  getWeekStart,
} from '@varco/domain/common/calendar';
import { getBookingId } from '@varco/domain/lessons/booking';

import { getAdminContext } from '@/dev/fixtures/adminContext';
import { writeBooking } from '@/functions/src/bookings/bookingDocuments';
import { buildBooking } from '@/functions/src/bookings/createBooking';
import { runTransaction } from '@/functions/src/common/runTransaction';
import { writeLesson } from '@/functions/src/lessons/lessonDocuments';
import { createMemberLessonScenario } from '@/tests/support/lessons/memberLessonScenario';
import { recordDocumentReads } from '@/tests/support/recordDocumentReads';
import { launchPhone, pressButton } from '@/tests/support/steps/commonSteps';
import { pressTab } from '@/tests/support/steps/staffSteps';

const PAST_WEEK_COUNT = 3 * 52;
const FUTURE_WEEK_COUNT = 52;

let centre;
let member;
let currentLesson;

function buildMondayLesson(weekOffset: number) {
  const weekStart = getWeekStart(getCalendarDate(currentLesson.startAt, centre.timezone));
  return {
    ...currentLesson,
    id: `${currentLesson.id}_${weekOffset}`,
    title: `Week ${weekOffset}`,
    startAt: getInstant(addDays(weekStart, weekOffset * DAYS_PER_WEEK), '00:00', centre.timezone),
  };
}

beforeAll(async () => {
  ({ centre, member, lesson: currentLesson } = await createMemberLessonScenario());
  await runTransaction(getAdminContext(), async (context) => {
    for (let weekOffset = -PAST_WEEK_COUNT; weekOffset < 0; weekOffset += 1) {
      const lesson = { ...buildMondayLesson(weekOffset), bookedCount: 1 };
      const booking = buildBooking(lesson, member.userId, lesson.startAt);
      writeLesson(context, lesson);
      writeBooking(context, { ...booking, state: 'attended' });
    }
    for (let weekOffset = 1; weekOffset <= FUTURE_WEEK_COUNT; weekOffset += 1) {
      writeLesson(context, buildMondayLesson(weekOffset));
    }
  });
});

async function openCurrentAndPreviousWeek(account, tabName: string) {
  await launchPhone({ account });
  await pressTab(tabName);
  await screen.findByText(currentLesson.title);
  await pressButton('Previous week');
  await screen.findByText(buildMondayLesson(-1).title);
}

it('reads only the lessons and bookings of the weeks that a member opens', async () => {
  const reads = recordDocumentReads();

  await openCurrentAndPreviousWeek(member, 'Lessons');

  const previousLessonId = buildMondayLesson(-1).id;
  expect(reads.listDocumentIds('lessons')).toEqual([currentLesson.id, previousLessonId]);
  expect(reads.listDocumentIds('bookings')).toEqual([
    getBookingId(previousLessonId, member.userId),
  ]);
});

it('reads only the lessons of the weeks that the staff open', async () => {
  const reads = recordDocumentReads();

  await openCurrentAndPreviousWeek(centre.staff, 'Timetable');

  expect(reads.listDocumentIds('lessons')).toEqual([currentLesson.id, buildMondayLesson(-1).id]);
  expect(reads.listDocumentIds('bookings')).toEqual([]);
});
