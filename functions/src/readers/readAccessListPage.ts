import type { AccessListPage } from '@varco/domain/access/accessList';
import { MINUTE_MS } from '@varco/domain/common/calendar';
import { Timestamp } from 'firebase-admin/firestore';

import { getCollection } from '../common/collections';
import type { ServerContext } from '../common/context';
import { formatCursor, type AccessListCursor } from './accessListCursor';

export const ACCESS_LIST_PAGE_SIZE = 500;
const CURSOR_OVERLAP_MS = MINUTE_MS;

/** Returns the centre's credentials that changed after `cursor`. */
export async function readAccessListPage(
  { firestore }: ServerContext,
  centreId: string,
  cursor: AccessListCursor,
): Promise<AccessListPage> {
  const snapshot = await getCollection(firestore, 'credentials')
    .where('centreId', '==', centreId)
    .orderBy('changedAt')
    .orderBy('deviceCode')
    .startAfter(cursor.changedAt, cursor.deviceCode)
    .limit(ACCESS_LIST_PAGE_SIZE + 1)
    .get();
  const credentials = snapshot.docs
    .slice(0, ACCESS_LIST_PAGE_SIZE)
    .map((document) => document.data());
  const entries = credentials.map(({ deviceCode, secretHash = null, isActive }) => ({
    deviceCode,
    secretHash: isActive ? secretHash : null,
  }));

  const lastCredential = credentials.at(-1);
  if (lastCredential && snapshot.size > ACCESS_LIST_PAGE_SIZE) {
    return { entries, cursor: formatCursor(lastCredential), hasMore: true };
  }
  // The overlap covers a slow commit. Only the last page has it, so paging always advances.
  const changedAt = Timestamp.fromMillis(snapshot.readTime.toMillis() - CURSOR_OVERLAP_MS);
  return { entries, cursor: formatCursor({ changedAt, deviceCode: '' }), hasMore: false };
}
