import type { RefusalReason } from '@varco/domain/refusalReason';

import { getFailureReason, type FailureReason } from '@/api/BackendError';
import type { PendingEntry } from '@/store/records/collectionState';
import type { RecordCollection } from '@/store/records/recordCollection';

import type { RecordRemote } from './RecordRemote';

/** Refusals of the record itself, which a retry cannot change. Every other failure is retried. */
const FINAL_REFUSAL_REASONS: RefusalReason[] = [
  'invalidInput',
  'invalidSignature',
  'deviceDisabled',
  'deviceNotActive',
  'notFound',
];

/**
 * Failures that the rest of the queue would meet too. `networkUnavailable` is not one, because the
 * Functions SDK reports a server error caused by a single record in the same way.
 */
const QUEUE_FAILURE_REASONS: FailureReason[] = ['unauthenticated', 'tooManyRequests'];

interface TransferContext<Data> {
  collection: RecordCollection<Data>;
  remote: RecordRemote<Data>;
  /** Once aborted, no request starts and no response is stored. */
  signal: AbortSignal;
}

async function uploadEntry<Data>(
  { collection, remote, signal }: TransferContext<Data>,
  entry: PendingEntry<Data>,
): Promise<void> {
  try {
    const serverRecord = await remote.uploadRecord(entry.record);
    if (!signal.aborted) await collection.confirmUpload(serverRecord);
  } catch (error) {
    const failureReason = getFailureReason(error);
    const refusalReason = FINAL_REFUSAL_REASONS.find((reason) => reason === failureReason);
    if (!refusalReason) throw error;
    if (!signal.aborted) await collection.markRefused(entry, refusalReason);
  }
}

/** Uploads every loaded pending record. Rejects if any of them needs another attempt. */
export async function flushUploadQueue<Data>(context: TransferContext<Data>): Promise<void> {
  const { collection, signal } = context;
  const errors: unknown[] = [];
  for (const entry of collection.state.getState().pendingEntries.values()) {
    if (signal.aborted) return;
    if (entry.refusalReason) continue;
    try {
      await uploadEntry(context, entry);
    } catch (error) {
      errors.push(error);
      if (QUEUE_FAILURE_REASONS.includes(getFailureReason(error))) break;
    }
  }
  if (errors.length > 0) throw errors[0];
}

/** Stores each page with its cursor, so an interrupted download resumes. `collection` must be loaded. */
export async function downloadChanges<Data>(context: TransferContext<Data>): Promise<void> {
  const { collection, remote, signal } = context;
  while (!signal.aborted) {
    const cursor = collection.state.getState().downloadProgress?.cursor ?? null;
    const page = await remote.downloadPage(cursor);
    if (signal.aborted) return;
    await collection.storePage(page);
    if (!page.hasMore) return;
  }
}
