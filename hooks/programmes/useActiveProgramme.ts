import type { Programme } from '@varco/domain/training/programme';

import { observeActiveProgramme } from '@/api/programmes';
import { getActiveProgrammeKey } from '@/sync/trainingPrefetch';

import { type LiveQuery, useLiveQuery } from '../useLiveQuery';
import { useServices } from '../useServices';
import { useSession } from '../useSession';

/** `data` is null when none is assigned. A member's own programme is persisted for offline use. */
export function useActiveProgramme(memberId: string): LiveQuery<Programme | null> {
  const { firebase } = useServices();
  const { centre, user } = useSession();
  return useLiveQuery(
    getActiveProgrammeKey(centre.id, memberId),
    observeActiveProgramme(firebase, centre.id, memberId),
    { isPersisted: memberId === user.id },
  );
}
