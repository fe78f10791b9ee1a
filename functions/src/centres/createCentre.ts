import {
  DEFAULT_BOOKING_CANCEL_HOURS,
  DEFAULT_BOOKING_OPEN_DAYS,
  type Language,
} from '@varco/domain/accounts/centre';

import { getCollection } from '../common/collections';
import type { ServerContext } from '../common/context';
import { runTransaction } from '../common/runTransaction';
import { createStarterExercises } from '../exercises/createStarterExercises';
import { ensureStaffAuthAccount, grantStaffRole } from '../staff/staffAccounts';

interface CentreInput {
  /** Defaults to a generated id. */
  centreId?: string;
  name: string;
  timezone: string;
  /** The language of the starter exercises' names and cues. */
  language: Language;
  staffEmail: string;
}

interface CreatedCentre {
  centreId: string;
  staffUserId: string;
}

/** Creates a centre with its starter exercises and first staff account, or nothing. */
export async function createCentre(
  context: ServerContext,
  input: CentreInput,
): Promise<CreatedCentre> {
  const { firestore, auth } = context;
  const centres = getCollection(firestore, 'centres');
  const centreId = input.centreId ?? centres.doc().id;
  if ((await centres.doc(centreId).get()).exists) {
    throw new Error(`centreId=${centreId}: the centre already exists`);
  }

  const exercises = getCollection(firestore, 'exercises');
  const starterExercises = createStarterExercises(centreId, input.language);
  const staffFields = { centreId, email: input.staffEmail };
  const staffUserId = await ensureStaffAuthAccount(context, staffFields);
  try {
    await grantStaffRole(context, staffUserId, staffFields);
    // Written last, because members can register as soon as this document exists.
    await runTransaction(context, async ({ transaction }) => {
      transaction.set(centres.doc(centreId), {
        name: input.name,
        timezone: input.timezone,
        bookingCancelHours: DEFAULT_BOOKING_CANCEL_HOURS,
        bookingOpenDays: DEFAULT_BOOKING_OPEN_DAYS,
      });
      for (const { id, ...fields } of starterExercises) transaction.set(exercises.doc(id), fields);
    });
  } catch (error) {
    // Includes the centre, because a write that reports a failure may have been applied.
    await Promise.all([
      auth.deleteUser(staffUserId),
      getCollection(firestore, 'users').doc(staffUserId).delete(),
      centres.doc(centreId).delete(),
      ...starterExercises.map(({ id }) => exercises.doc(id).delete()),
    ]);
    throw error;
  }
  return { centreId, staffUserId };
}
