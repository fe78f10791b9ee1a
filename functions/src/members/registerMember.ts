import { findBirthDateViolation } from '@varco/domain/accounts/birthDate';
import { buildSearchFields } from '@varco/domain/accounts/memberSearch';
import type { CallableInput } from '@varco/domain/callables';
import { getCalendarDate } from '@varco/domain/common/calendar';
import { Timestamp } from 'firebase-admin/firestore';

import { readCentre } from '../centres/readCentre';
import { findAuthAccount } from '../common/authAccounts';
import { getCollection, type UserDocument } from '../common/collections';
import type { CallableContext, SignedInCaller } from '../common/context';
import { RefusalError } from '../common/RefusalError';
import { runTransaction } from '../common/runTransaction';
import { generateRegistrationCode } from './registrationCode';

type Context = CallableContext<SignedInCaller>;
type Input = CallableInput<'registerMember'>;

/** Asks Auth, because an ID token stays valid for an hour after its account is deleted. */
async function fetchAccountEmail(context: Context): Promise<string> {
  const { userId } = context.caller;
  const email = (await findAuthAccount(context, userId))?.email;
  if (!email) throw new RefusalError('unauthenticated', `userId=${userId}: no e-mail account`);
  return email;
}

async function validateRegistration(
  context: Context,
  { birthDate, centreId }: Input,
): Promise<void> {
  const centre = await readCentre(context, centreId);
  const today = getCalendarDate(context.now, centre.timezone);
  const violation = findBirthDateViolation(birthDate, today);
  if (violation) throw new RefusalError('invalidInput', `birthDate: ${violation}, today=${today}`);
}

export async function handleRegisterMember(context: Context, input: Input): Promise<null> {
  const { firestore, auth, caller, now } = context;
  const email = await fetchAccountEmail(context);
  await validateRegistration(context, input);

  const { role, centreId } = await runTransaction(context, async ({ transaction }) => {
    const userReference = getCollection(firestore, 'users').doc(caller.userId);
    const storedUser = (await transaction.get(userReference)).data();
    if (storedUser) return storedUser;

    const deletionReference = getCollection(firestore, 'accountDeletions').doc(caller.userId);
    if ((await transaction.get(deletionReference)).exists) {
      throw new RefusalError('unauthenticated', `userId=${caller.userId}: deletion in progress`);
    }

    const user: UserDocument = { email, role: 'member', centreId: input.centreId };
    transaction.create(userReference, user);
    transaction.create(getCollection(firestore, 'members').doc(caller.userId), {
      userId: caller.userId,
      centreId: input.centreId,
      name: input.name,
      birthDate: input.birthDate,
      photoUrl: null,
      registrationCode: generateRegistrationCode(),
      cardNumber: null,
      status: 'pending',
      createdAt: Timestamp.fromMillis(now),
      recentDeviceIds: [],
      ...buildSearchFields(input.name, null),
    });
    return user;
  });

  // Runs on a repeat too, which completes a registration that stopped after the transaction.
  await auth.setCustomUserClaims(caller.userId, { role, centreId });
  return null;
}
