import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { PresenceListItem } from '@/app/screens/shared/PresenceListItem';
import { useRecentPresences } from '@/hooks/records/useRecentPresences';

import { RecentRecords } from '../history/RecentRecords';

export function RecentPresences(): ReactElement {
  const navigation = useNavigation();
  const presences = useRecentPresences();

  return (
    <RecentRecords
      testID="recent-presences"
      keyPrefix="visits"
      records={presences}
      renderEntry={({ record, syncStatus }) => (
        <PresenceListItem presence={record} syncStatus={syncStatus} />
      )}
      onSeeAll={() => navigation.navigate('PresenceHistory')}
    />
  );
}
