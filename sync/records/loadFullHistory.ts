import { BackendError, getFailureReason } from '@/api/BackendError';
import type { RecordCollection } from '@/store/records/recordCollection';
import type { RecordsByType, RecordType } from '@/store/records/recordStore';

import type { MemberRuntime } from '../memberRuntime';

/** Returns the server's records and this phone's pending ones. Rejects if a download is incomplete. */
export async function loadFullHistory<Type extends RecordType>(
  { recordStore, syncEngines }: MemberRuntime,
  type: Type,
): Promise<RecordsByType[Type][]> {
  const collection: RecordCollection<RecordsByType[Type]> = recordStore.collections[type];
  await syncEngines[type].refreshRecords();

  const { refreshError } = syncEngines[type].state.getState();
  const state = collection.state.getState();
  if (refreshError !== null || !state.downloadProgress?.hasFullHistory) {
    const message = `type=${type}: the history download is incomplete`;
    throw new BackendError(getFailureReason(refreshError), message, { cause: refreshError });
  }
  return collection.selectEntries(state).map(({ record }) => record);
}
