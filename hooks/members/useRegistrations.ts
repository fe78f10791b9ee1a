import type { DeviceRequest } from '@varco/domain/access/deviceRequests';
import type { Member } from '@varco/domain/accounts/member';
import { matchesTerms, parseSearchTerms } from '@varco/domain/accounts/memberSearch';

import { observeDeviceRequests } from '@/api/deviceRequests';
import { observePendingMembers } from '@/api/members';

import { combineQueryStates } from '../combineQueryStates';
import { useLiveQuery, type QueryState } from '../useLiveQuery';
import { useServices } from '../useServices';
import { useSession } from '../useSession';

type SectionName = 'newMembers' | 'newDevices';

export type RegistrationRow =
  | { kind: 'title'; id: SectionName }
  | { kind: 'member'; id: string; member: Member }
  | { kind: 'device'; id: string; request: DeviceRequest };

interface Registrations extends QueryState {
  /** Counts members and devices, whatever the search text. Undefined until both have loaded. */
  pendingCount: number | undefined;
  rows: RegistrationRow[];
}

function buildSection(name: SectionName, rows: RegistrationRow[]): RegistrationRow[] {
  return rows.length === 0 ? [] : [{ kind: 'title', id: name }, ...rows];
}

/** Observes the centre's new members and new phones, and filters them by name or registration code. */
export function useRegistrations(searchText: string): Registrations {
  const { firebase } = useServices();
  const centreId = useSession().centre.id;
  const members = useLiveQuery(
    ['pendingMembers', centreId],
    observePendingMembers(firebase, centreId),
  );
  const requests = useLiveQuery(
    ['deviceRequests', centreId],
    observeDeviceRequests(firebase, centreId),
  );
  const terms = parseSearchTerms(searchText);

  function matchesSearch({ name, registrationCode }: Member): boolean {
    return matchesTerms(terms, name, registrationCode);
  }

  const memberRows = (members.data ?? [])
    .filter(matchesSearch)
    .map((member): RegistrationRow => ({ kind: 'member', id: member.id, member }));
  const deviceRows = (requests.data ?? [])
    .filter(({ member }) => matchesSearch(member))
    .map((request): RegistrationRow => ({ kind: 'device', id: request.device.id, request }));

  return {
    ...combineQueryStates([members, requests]),
    pendingCount: members.data && requests.data && members.data.length + requests.data.length,
    rows: [...buildSection('newMembers', memberRows), ...buildSection('newDevices', deviceRows)],
  };
}
