import { memberSchema, type Member } from '@varco/domain/accounts/member';
import { collection, query, where } from 'firebase/firestore';

import { fetchDocuments } from './documents';
import type { FirebaseClients } from './firebaseClients';
import { splitIntoBatches } from './splitIntoBatches';

/** Resolves to a map that contains each of `memberIds`, with null for a deleted member. */
type MemberLoader = (memberIds: string[]) => Promise<Map<string, Member | null>>;

/** The loader caches its results, so each call reads only the members that no earlier call loaded. */
export function createMemberLoader({ firestore }: FirebaseClients, centreId: string): MemberLoader {
  const membersById = new Map<string, Member | null>();

  async function loadBatch(memberIds: string[]): Promise<void> {
    const batchQuery = query(
      collection(firestore, 'members'),
      where('centreId', '==', centreId),
      where('userId', 'in', memberIds),
    );
    const members = await fetchDocuments(batchQuery, memberSchema);
    for (const memberId of memberIds) {
      membersById.set(memberId, members.find(({ id }) => id === memberId) ?? null);
    }
  }

  return async (memberIds) => {
    const uncachedIds = memberIds.filter((memberId) => !membersById.has(memberId));
    await Promise.all(splitIntoBatches(uncachedIds).map(loadBatch));
    return new Map(membersById);
  };
}
