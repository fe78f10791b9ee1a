import { getCollection } from '@/functions/src/common/collections';
import { findReaderToken } from '@/functions/src/readers/readerTokens';
import { handleRotateReaderToken } from '@/functions/src/readers/rotateReaderToken';

import { createCallerContext } from '../fixtures/adminContext';
import type { CentreFixture } from '../fixtures/centreFixture';
import { DEFAULT_RSSI_BY_READER_ID } from '../seed/readers';
import type { SimulatedReader } from './devServerSchemas';

/** Firestore holds only a token's hash, so a token that staff issued has to be replaced. */
async function ensureValidToken(
  centre: CentreFixture,
  readerId: string,
  knownToken: string | null,
): Promise<string> {
  const context = createCallerContext(centre.staff);
  if (knownToken && (await findReaderToken(context, knownToken))) return knownToken;
  return (await handleRotateReaderToken(context, { readerId })).token;
}

/** Lists the readers that are in Firestore now, so one that staff add is simulated too. */
export class ReaderRegistry {
  private readonly tokensByReaderId = new Map<string, Promise<string>>();

  async listReaders(centre: CentreFixture): Promise<SimulatedReader[]> {
    const { firestore } = createCallerContext(centre.staff);
    const query = getCollection(firestore, 'readers').where('centreId', '==', centre.id);
    const { docs } = await query.orderBy('label').get();
    return Promise.all(
      docs.map(async (document) => ({
        bleName: document.data().bleName,
        label: document.data().label,
        token: await this.getToken(centre, document.id),
        defaultRssi: DEFAULT_RSSI_BY_READER_ID[document.id] ?? null,
      })),
    );
  }

  /** Calls run in sequence, or two phones that start together would revoke each other's token. */
  private getToken(centre: CentreFixture, readerId: string): Promise<string> {
    const previousToken = this.tokensByReaderId.get(readerId) ?? Promise.resolve(null);
    const token = previousToken
      .catch(() => null)
      .then((knownToken) => ensureValidToken(centre, readerId, knownToken));
    this.tokensByReaderId.set(readerId, token);
    return token;
  }
}
