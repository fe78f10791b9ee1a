import type { CallableInput } from '@varco/domain/callables';

import { runWithCentreLock } from '../centres/runWithCentreLock';
import { assertOverwritable, getCollection } from '../common/collections';
import type { CallableContext } from '../common/context';
import { RefusalError } from '../common/RefusalError';

type Input = CallableInput<'saveReader'>;

/** Ignores case, because staff could not tell two such names apart. */
async function assertBleNameUnused(
  { firestore, caller }: CallableContext,
  { id, bleName }: Input,
): Promise<void> {
  const readers = await getCollection(firestore, 'readers')
    .where('centreId', '==', caller.centreId)
    .get();
  const conflictingReader = readers.docs.find(
    (reader) => reader.id !== id && reader.data().bleName.toLowerCase() === bleName.toLowerCase(),
  );
  if (conflictingReader) {
    throw new RefusalError(
      'bleNameInUse',
      `bleName=${bleName}: already used by readerId=${conflictingReader.id}`,
    );
  }
}

export async function handleSaveReader(
  callableContext: CallableContext,
  input: Input,
): Promise<null> {
  const { id, ...fields } = input;
  await runWithCentreLock(callableContext, async (context) => {
    const { firestore, transaction, caller } = context;
    const reference = getCollection(firestore, 'readers').doc(id);
    assertOverwritable(await transaction.get(reference), caller);
    // Another centre's tombstone counts too: a later deletion of this reader would overwrite it.
    const tombstone = await transaction.get(getCollection(firestore, 'deletedReaders').doc(id));
    if (tombstone.exists) {
      throw new RefusalError('notFound', `readerId=${id}: the reader has been deleted`);
    }
    await assertBleNameUnused(context, input);
    transaction.set(reference, { ...fields, centreId: caller.centreId });
  });
  return null;
}
