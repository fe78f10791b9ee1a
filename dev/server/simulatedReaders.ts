import type { AccessListPage } from '@varco/domain/access/accessList';

import { getCollection } from '@/functions/src/common/collections';
import { cursorSchema } from '@/functions/src/readers/accessListCursor';
import { readAccessListPage } from '@/functions/src/readers/readAccessListPage';
import { recordPoll } from '@/functions/src/readers/readerTokens';

import { getAdminContext } from '../fixtures/adminContext';
import type { SimulatedReader } from './devServerSchemas';

/** Null is out of range. */
const SEEDED_RSSI_BY_READER_ID: Record<string, number | null> = {
  entrance: -58,
  pool: -81,
  clock: null,
  riverside: null,
};
const ADDED_READER_RSSI_DBM = -70;

function getDefaultRssi(readerId: string): number | null {
  const rssi = SEEDED_RSSI_BY_READER_ID[readerId];
  return rssi === undefined ? ADDED_READER_RSSI_DBM : rssi;
}

/** Lists the readers that are in Firestore now, so one that staff add is simulated too. */
export async function listSimulatedReaders(centreIds: string[]): Promise<SimulatedReader[]> {
  const { docs } = await getCollection(getAdminContext().firestore, 'readers')
    .where('centreId', 'in', centreIds)
    .orderBy('label')
    .get();
  return docs.map((document) => ({
    bleName: document.data().bleName,
    label: document.data().label,
    token: document.id,
    defaultRssi: getDefaultRssi(document.id),
  }));
}

/**
 * Answers a poll as `getAccessList` does, or returns null for a deleted reader. Firestore holds only
 * a token's hash, so a simulated reader presents its id and leaves the token that staff issued valid.
 */
export async function pollAccessList(
  readerId: string,
  cursor: string | undefined,
): Promise<AccessListPage | null> {
  const context = getAdminContext();
  const reader = (await getCollection(context.firestore, 'readers').doc(readerId).get()).data();
  if (!reader) return null;

  const { docs: readerTokens } = await getCollection(context.firestore, 'readerTokens')
    .where('centreId', '==', reader.centreId)
    .get();
  const readerToken = readerTokens.find(({ id }) => id === readerId);
  // As in `getAccessList`, a failed write of the poll time does not withhold the list.
  if (readerToken) await recordPoll(context, readerToken).catch(console.warn);
  return readAccessListPage(context, reader.centreId, cursorSchema.parse(cursor));
}
