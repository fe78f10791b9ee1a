import { BackendError } from '@/api/BackendError';
import { callFunction } from '@/api/callFunction';
import type { FirebaseClients } from '@/api/firebaseClients';
import { fetchPresencePage } from '@/api/presences';
import type { PresenceRecord } from '@/store/records/presenceRecord';

import type { RecordRemote } from './RecordRemote';

export function createPresenceRemote(
  firebase: FirebaseClients,
  memberId: string,
): RecordRemote<PresenceRecord> {
  return {
    async uploadRecord({ packet, ...presence }) {
      const { id, readerId, result, method } = presence;
      if (!packet) throw new BackendError('invalidInput', `presenceId=${id}: packet is missing`);
      await callFunction(firebase, 'uploadPresence', { packet, readerId, result, method });
      return presence;
    },
    downloadPage: (cursor) => fetchPresencePage(firebase, memberId, cursor),
  };
}
