import { z } from 'zod';

import { SECOND_MS } from './calendar';
import type { EpochMs } from './fields';

const OVERLAP_SECONDS = 60;

/**
 * A position in a collection ordered by `(syncedAt, id)`. It keeps the Timestamp's full precision,
 * because more than a page of documents can share one millisecond.
 */
export const syncCursorSchema = z.object({
  syncedAt: z.object({ seconds: z.int(), nanoseconds: z.int() }),
  /** The last document read, or null when the position is a time alone. */
  id: z.string().nullable(),
});
export type SyncCursor = z.infer<typeof syncCursorSchema>;

export interface RecordPage<Data> {
  records: Data[];
  /** Where the next page starts or, on the last page, the next download. */
  cursor: SyncCursor;
  hasMore: boolean;
}

/**
 * Returns where the next download starts: `OVERLAP_SECONDS` before the latest time that the server
 * is known to have reached, so that a slow commit is not missed. `serverTime` must not be later than
 * the read; it moves the cursor past documents that were all written long ago.
 */
export function getOverlapCursor(lastPosition: SyncCursor | null, serverTime: EpochMs): SyncCursor {
  const latestSeconds = Math.max(
    lastPosition?.syncedAt.seconds ?? 0,
    Math.floor(serverTime / SECOND_MS),
  );
  return { syncedAt: { seconds: latestSeconds - OVERLAP_SECONDS, nanoseconds: 0 }, id: null };
}
