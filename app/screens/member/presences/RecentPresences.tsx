import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PresenceListItem } from '@/app/screens/shared/PresenceListItem';
import { ListGroup } from '@/components/ListGroup';
import { ListPlaceholder } from '@/components/ListPlaceholder';
import { RetryBanner } from '@/components/RetryBanner';
import { SectionTitle } from '@/components/SectionTitle';
import { useRecentPresences } from '@/hooks/records/useRecentPresences';
import { spacingScale } from '@/theme';

import { EmptyPresenceList } from './EmptyPresenceList';

export function RecentPresences(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { entries, hasFullHistory, isLoading, refreshRecords } = useRecentPresences();
  const isEmpty = entries.length === 0;
  const seeAllAction = {
    label: t('common.seeAll'),
    onPress: () => navigation.navigate('PresenceHistory'),
  };

  return (
    <View testID="recent-presences" style={styles.section}>
      <SectionTitle title={t('visits.recentTitle')} action={isEmpty ? undefined : seeAllAction} />
      {!hasFullHistory && !isLoading && (
        <RetryBanner message={t('visits.loadError')} onRetry={() => void refreshRecords()} />
      )}
      {isEmpty && isLoading && <ListPlaceholder />}
      {isEmpty && hasFullHistory && <EmptyPresenceList period="history" />}
      {!isEmpty && (
        <ListGroup>
          {entries.map(({ record, syncStatus }) => (
            <PresenceListItem key={record.id} presence={record} syncStatus={syncStatus} />
          ))}
        </ListGroup>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacingScale.md },
});
