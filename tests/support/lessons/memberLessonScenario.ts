import { HOUR_MS } from '@varco/domain/common/calendar';

import { createCentreFixture } from '@/dev/fixtures/centreFixture';
import { createLessonFixture } from '@/dev/fixtures/lessonFixture';
import { createMemberFixture } from '@/dev/fixtures/memberFixture';

import { launchPhone } from '../steps/commonSteps';
import { pressTab } from '../steps/staffSteps';

/** Creates an active member and a Pilates lesson for 10, by default today in 4 hours. */
export async function createMemberLessonScenario(lessonOptions = {}) {
  const centre = await createCentreFixture();
  const member = await createMemberFixture(centre);
  const startAt = Date.now() + 4 * HOUR_MS;
  const lesson = await createLessonFixture(centre, { startAt, ...lessonOptions });
  return { centre, member, lesson };
}

export async function launchLessons(member) {
  const phone = await launchPhone({ account: member });
  await pressTab('Lessons');
  return phone;
}
