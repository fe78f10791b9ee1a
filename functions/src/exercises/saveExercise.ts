import type { CallableInput } from '@varco/domain/callables';

import { assertOverwritable, getCollection } from '../common/collections';
import type { CallableContext } from '../common/context';
import { runTransaction } from '../common/runTransaction';

export function handleSaveExercise(
  context: CallableContext,
  { id, ...fields }: CallableInput<'saveExercise'>,
): Promise<null> {
  return runTransaction(context, async ({ firestore, transaction, caller }) => {
    const reference = getCollection(firestore, 'exercises').doc(id);
    assertOverwritable(await transaction.get(reference), caller);
    transaction.set(reference, { ...fields, centreId: caller.centreId });
    return null;
  });
}
