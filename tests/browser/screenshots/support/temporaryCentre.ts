import { getAdminContext } from '@/dev/fixtures/adminContext';
import { createCentreFixture } from '@/dev/fixtures/centreFixture';
import { TEST_PASSWORD } from '@/dev/seed/testLogins';

export const LONG_MEMBER_NAME = 'Maria Vittoria Castelbarco Pindemonte Rezzonico';
export const LONG_LESSON_TITLE = 'Ginnastica posturale e rieducazione funzionale';

export function createTemporaryCentre() {
  return createCentreFixture({
    name: 'Centro Sportivo Polifunzionale San Bartolomeo',
    staff: { password: TEST_PASSWORD },
  });
}

export async function deleteDocument(path: string) {
  const { firestore } = getAdminContext();
  await firestore.recursiveDelete(firestore.doc(path));
}

/** Deletes the centre `centreId` with its accounts and every document that names it. */
export async function deleteCentre(centreId: string) {
  const { auth, firestore } = getAdminContext();
  const writer = firestore.bulkWriter();
  for (const collection of await firestore.listCollections()) {
    const { docs } = await collection.where('centreId', '==', centreId).get();
    if (collection.id === 'users') await auth.deleteUsers(docs.map(({ id }) => id));
    for (const { ref } of docs) void writer.delete(ref);
  }
  await writer.close();
  await deleteDocument(`centres/${centreId}`);
}
