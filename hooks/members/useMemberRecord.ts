import type { Device } from '@varco/domain/access/device';
import { sortDevicesByState } from '@varco/domain/access/deviceOrder';
import type { Presence } from '@varco/domain/access/presence';
import type { Member } from '@varco/domain/accounts/member';
import type { Programme } from '@varco/domain/training/programme';

import { observeRecentPresences } from '@/api/presences';
import { observeSessionDocument } from '@/api/sessionDocuments';

import { combineQueryStates } from '../combineQueryStates';
import { useMemberDevices } from '../devices/useMemberDevices';
import { useActiveProgramme } from '../programmes/useActiveProgramme';
import { useLiveQuery, type QueryState } from '../useLiveQuery';
import { useServices } from '../useServices';
import { useSession } from '../useSession';

/** Each part is undefined until it has loaded. `member` is null when the document is missing. */
interface MemberRecord extends QueryState {
  member: Member | null | undefined;
  devices: Device[] | undefined;
  programme: Programme | null | undefined;
  presences: Presence[] | undefined;
}

export function useMemberRecord(memberId: string): MemberRecord {
  const { firebase } = useServices();
  const centreId = useSession().centre.id;
  const member = useLiveQuery(
    ['member', memberId],
    observeSessionDocument(firebase, 'members', memberId),
  );
  const devices = useMemberDevices(memberId);
  const presences = useLiveQuery(
    ['recentPresences', centreId, memberId],
    observeRecentPresences(firebase, centreId, memberId),
  );
  const programme = useActiveProgramme(memberId);

  return {
    member: member.data,
    devices: devices.data && sortDevicesByState(devices.data),
    programme: programme.data,
    presences: presences.data,
    ...combineQueryStates([member, devices, programme, presences]),
  };
}
