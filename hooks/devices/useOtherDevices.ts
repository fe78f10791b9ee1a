import { type OtherDevices, selectOtherDevices } from '@varco/domain/access/otherDevices';
import { MINUTE_MS } from '@varco/domain/common/calendar';

import type { QueryState } from '../useLiveQuery';
import { useMemberSession } from '../useMemberSession';
import { useNow } from '../useNow';
import { useMemberDevices } from './useMemberDevices';

export function useOtherDevices(): OtherDevices & QueryState {
  const { member, device } = useMemberSession();
  const now = useNow(MINUTE_MS);
  const { data: devices = [], isLoading, error, retryQuery } = useMemberDevices(member.id);
  // A member has one active device. While it is this one, no other can open the door, so a missing
  // list needs neither a placeholder nor an error.
  const isCurrentDeviceActive = device?.state === 'active';

  return {
    ...selectOtherDevices(devices, device?.id, now),
    isLoading: isLoading && !isCurrentDeviceActive,
    error: isCurrentDeviceActive ? null : error,
    retryQuery,
  };
}
