import type { ReactElement } from 'react';

import { PresenceListItem } from '@/app/screens/shared/PresenceListItem';
import { useGrantedPresences } from '@/hooks/records/useGrantedPresences';
import { usePresenceCalendar } from '@/hooks/records/usePresenceCalendar';

import { RecordHistory } from '../history/RecordHistory';

export function PresenceHistoryScreen(): ReactElement {
  const presences = useGrantedPresences();
  const calendar = usePresenceCalendar(presences.entries);

  return (
    <RecordHistory
      testID="presence-history"
      keyPrefix="visits"
      records={presences}
      calendar={calendar}
      renderEntry={({ record, syncStatus }) => (
        <PresenceListItem presence={record} syncStatus={syncStatus} />
      )}
    />
  );
}
