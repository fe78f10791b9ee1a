import { getCollection } from '@/functions/src/common/collections';
import { handleRotateReaderToken } from '@/functions/src/readers/rotateReaderToken';

import { createCallerContext } from '../fixtures/adminContext';
import type { CentreFixture } from '../fixtures/centreFixture';
import { DEFAULT_RSSI_BY_READER_ID } from '../seed/readers';
import type { SimulatedReader } from './devServerSchemas';

/** Lists the readers that are in Firestore now, so one that staff add is simulated too. */
export class ReaderRegistry {
  private readonly tokensByReaderId = new Map<string, Promise<{ token: string }>>();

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

  /** Firestore holds only the hash of a token, so the first call for a reader issues a new one. */
  private async getToken(centre: CentreFixture, readerId: string): Promise<string> {
    const request =
      this.tokensByReaderId.get(readerId) ??
      handleRotateReaderToken(createCallerContext(centre.staff), { readerId });
    this.tokensByReaderId.set(readerId, request);
    return (await request).token;
  }
}
