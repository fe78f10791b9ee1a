import type { MemberFixture } from '../fixtures/memberFixture';
import { seedAdditionalMembers } from './additionalMembers';
import { seedCentres, type SeededCentres } from './centres';
import { seedLessons } from './lessons';
import { seedMembers } from './members';
import { seedPresences } from './presences';
import { seedReaders } from './readers';
import { seedTodayPresences } from './todayPresences';
import { seedTraining } from './training';
import { createVisitSchedule } from './visitSchedule';

export interface Seed {
  centres: SeededCentres;
  members: MemberFixture[];
}

/** Fills empty emulators through the functions' own code. */
export async function seedEmulators(now = Date.now()): Promise<Seed> {
  const centres = await seedCentres();
  const readers = await seedReaders(centres);
  const seededMembers = await seedMembers(centres.aurora, now);
  const visits = createVisitSchedule(centres.aurora.timezone, now);
  const [additionalMembers] = await Promise.all([
    seedAdditionalMembers(centres, now),
    seedPresences(seededMembers, readers, visits),
  ]);
  const otherMembers = additionalMembers.filter(
    ({ centreId, status }) => centreId === centres.aurora.id && status === 'active',
  );
  const otherMemberIds = otherMembers.map((member) => member.id);
  await seedLessons({
    centre: centres.aurora,
    regularMemberId: seededMembers.regularMember.id,
    regularMemberVisitTimes: visits.map((visit) => visit.at),
    otherMemberIds,
    now,
  });
  await seedTodayPresences(otherMembers, readers, centres.aurora.timezone, now);
  await seedTraining({
    centre: centres.aurora,
    regularMember: seededMembers.regularMember,
    regularMemberVisits: visits,
    otherMemberIds,
    now,
  });
  return { centres, members: [...seededMembers.members, ...additionalMembers] };
}
