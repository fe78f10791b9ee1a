import type { Device } from '@varco/domain/access/device';

import { observeMemberDevices } from '@/api/devices';

import { type LiveQuery, useLiveQuery } from '../useLiveQuery';
import { useServices } from '../useServices';
import { useSession } from '../useSession';

export function useMemberDevices(memberId: string): LiveQuery<Device[]> {
  const { firebase } = useServices();
  const centreId = useSession().centre.id;

  return useLiveQuery(
    ['memberDevices', centreId, memberId],
    observeMemberDevices(firebase, centreId, memberId),
  );
}
