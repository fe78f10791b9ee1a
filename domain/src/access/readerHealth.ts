import { MINUTE_MS } from '../common/calendar';
import type { EpochMs } from '../common/fields';
import type { Reader, ReaderTokenStatus } from './reader';

/** The server records one poll a minute, so this tolerates a few missed ones. */
export const STALE_POLL_AGE_MS = 5 * MINUTE_MS;

export interface ReaderHealth {
  state: 'noToken' | 'neverPolled' | 'stale' | 'current';
  lastPolledAt: EpochMs | null;
}

export function getReaderHealth(
  readerId: string,
  tokenStatuses: ReaderTokenStatus[],
  now: EpochMs,
): ReaderHealth {
  const tokenStatus = tokenStatuses.find((status) => status.readerId === readerId);
  if (!tokenStatus) return { state: 'noToken', lastPolledAt: null };
  const { lastPolledAt } = tokenStatus;
  if (lastPolledAt === null) return { state: 'neverPolled', lastPolledAt };
  return { state: now - lastPolledAt > STALE_POLL_AGE_MS ? 'stale' : 'current', lastPolledAt };
}

/** Returns the readers whose tokens are revoked when the staff account `userId` is deleted. */
export function listReadersByIssuer(
  readers: Reader[],
  tokenStatuses: ReaderTokenStatus[],
  userId: string,
): Reader[] {
  return readers.filter(({ id }) =>
    tokenStatuses.some(({ readerId, issuedBy }) => readerId === id && issuedBy === userId),
  );
}
