import { buildSearchFields } from '@varco/domain/accounts/memberSearch';

import { getAdminContext } from '@/dev/fixtures/adminContext';
import type { CentreFixture } from '@/dev/fixtures/centreFixture';

/** Returns `count` names that sort in index order: "Anna Rossini 01", "Anna Rossini 02", … */
export function generateNames(baseName: string, count: number) {
  return Array.from(
    { length: count },
    (_, index) => `${baseName} ${String(index + 1).padStart(2, '0')}`,
  );
}

/** Writes searchable members that have no account or device. */
export async function createMemberDocuments(centre: CentreFixture, names: string[]) {
  const { firestore } = getAdminContext();
  // Unlike a batch, a transaction retries the emulator's transient commit errors.
  await firestore.runTransaction(async (transaction) => {
    for (const name of names) {
      const reference = firestore.collection('members').doc();
      transaction.create(reference, {
        userId: reference.id,
        centreId: centre.id,
        name,
        birthDate: '1990-04-12',
        photoUrl: null,
        registrationCode: 'ABCDEF',
        cardNumber: null,
        status: 'active',
        createdAt: Date.now(),
        ...buildSearchFields(name, null),
      });
    }
  });
}
