import type { CallableInput } from '@varco/domain/callables';
import type { Programme } from '@varco/domain/training/programme';
import { Timestamp } from 'firebase-admin/firestore';

import { assertOverwritable, getCollection } from '../common/collections';
import type { CallableContext } from '../common/context';
import { RefusalError } from '../common/RefusalError';
import { runTransaction, type TransactionContext } from '../common/runTransaction';
import { readMember } from '../members/readMember';

/** Takes no lock, because an exercise is never deleted and never changes its centre. */
async function assertExercisesExist(
  { firestore, caller }: CallableContext,
  days: Programme['days'],
): Promise<void> {
  const exerciseIds = new Set(days.flatMap(({ items }) => items.map((item) => item.exerciseId)));
  const references = [...exerciseIds].map((id) => getCollection(firestore, 'exercises').doc(id));
  const snapshots = await firestore.getAll(...references, { fieldMask: ['centreId'] });
  const missingId = snapshots.find((snapshot) => snapshot.get('centreId') !== caller.centreId)?.id;
  if (missingId) throw new RefusalError('notFound', `exerciseId=${missingId}: no such exercise`);
}

/**
 * Deactivates the member's other programme. Every activation reads and writes the member's
 * `programmeActivations` document, so Firestore serializes simultaneous ones.
 */
async function recordActivation(
  { firestore, transaction }: TransactionContext,
  { id, memberId }: Pick<Programme, 'id' | 'memberId'>,
): Promise<void> {
  const activation = getCollection(firestore, 'programmeActivations').doc(memberId);
  const previousId = (await transaction.get(activation)).data()?.programmeId;
  if (previousId && previousId !== id) {
    const previous = await transaction.get(getCollection(firestore, 'programmes').doc(previousId));
    // It may have been reassigned since, and be another member's active programme.
    if (previous.data()?.memberId === memberId) {
      transaction.update(previous.ref, { active: false });
    }
  }
  transaction.set(activation, { programmeId: id });
}

export async function handleSaveProgramme(
  callableContext: CallableContext,
  input: CallableInput<'saveProgramme'>,
): Promise<null> {
  const { id, ...fields } = input;
  await assertExercisesExist(callableContext, fields.days);

  return runTransaction(callableContext, async (context) => {
    const { firestore, transaction, caller, now } = context;
    const { centreId } = (await readMember(context, fields.memberId)).member;
    const reference = getCollection(firestore, 'programmes').doc(id);
    assertOverwritable(await transaction.get(reference), caller);

    if (fields.active) await recordActivation(context, input);
    transaction.set(reference, { ...fields, centreId, updatedAt: Timestamp.fromMillis(now) });
    return null;
  });
}
