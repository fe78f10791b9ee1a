import { SECOND_MS } from '@varco/domain/common/calendar';

import { createPresenceFixture } from '../fixtures/presenceFixture';
import type { SeededMembers } from './members';
import type { SeededReaders } from './readers';
import type { ScheduledVisit } from './visitSchedule';

export async function seedPresences(
  { regularMember, previousDevice }: SeededMembers,
  readers: SeededReaders,
  visits: ScheduledVisit[],
): Promise<void> {
  for (const { at, readerName, method } of visits) {
    const { credential } =
      at < previousDevice.disabledAt - SECOND_MS ? previousDevice : regularMember;
    await createPresenceFixture({ ...regularMember, credential }, readers[readerName], {
      at,
      method,
    });
  }
}
