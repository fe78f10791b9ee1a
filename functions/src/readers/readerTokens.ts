import { MINUTE_MS } from '@varco/domain/common/calendar';
import { Timestamp, type QueryDocumentSnapshot } from 'firebase-admin/firestore';

import { runWithCentreLock } from '../centres/runWithCentreLock';
import { getCollection, type ReaderTokenDocument } from '../common/collections';
import type { CallableContext, ServerContext } from '../common/context';
import { hashText } from '../common/crypto';
import { assertReaderExists } from './assertReaderExists';

/** Readers poll every few seconds, and a write for each poll would cost more than the poll. */
const POLL_RECORD_INTERVAL_MS = MINUTE_MS;

type ReaderTokenSnapshot = QueryDocumentSnapshot<ReaderTokenDocument>;

/** Stores the hash of `token`, which invalidates the reader's previous token. */
export function saveReaderToken(
  callableContext: CallableContext,
  readerId: string,
  token: string,
): Promise<void> {
  return runWithCentreLock(callableContext, async (context) => {
    const { firestore, transaction, caller, now } = context;
    await assertReaderExists(context, readerId);
    transaction.set(getCollection(firestore, 'readerTokens').doc(readerId), {
      centreId: caller.centreId,
      tokenHash: hashText(token),
      issuedBy: caller.userId,
      issuedAt: Timestamp.fromMillis(now),
      lastPolledAt: null,
    });
  });
}

export async function findReaderToken(
  { firestore }: ServerContext,
  token: string,
): Promise<ReaderTokenSnapshot | null> {
  const matches = await getCollection(firestore, 'readerTokens')
    .where('tokenHash', '==', hashText(token))
    .limit(1)
    .get();
  return matches.docs[0] ?? null;
}

export async function recordPoll(
  { now }: ServerContext,
  readerToken: ReaderTokenSnapshot,
): Promise<void> {
  const { lastPolledAt } = readerToken.data();
  if (lastPolledAt && now - lastPolledAt.toMillis() < POLL_RECORD_INTERVAL_MS) return;
  await readerToken.ref.update({ lastPolledAt: Timestamp.fromMillis(now) });
}
