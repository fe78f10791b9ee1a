import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PresenceListItem } from '@/app/screens/shared/PresenceListItem';
import { ListGroupCell } from '@/components/ListGroupCell';
import { ListPlaceholder } from '@/components/ListPlaceholder';
import { ListScreen } from '@/components/ListScreen';
import { ScreenTitleBar } from '@/components/ScreenTitleBar';
import { useGrantedPresences } from '@/hooks/records/useGrantedPresences';
import { usePresenceCalendar } from '@/hooks/records/usePresenceCalendar';
import { spacingScale } from '@/theme';

import { EmptyPresenceList } from './EmptyPresenceList';
import { PresenceHistoryBanner } from './PresenceHistoryBanner';
import { PresenceMonthOverview } from './PresenceMonthOverview';

export function PresenceHistoryScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { entries, hasFullHistory, isLoading, error, refreshRecords } = useGrantedPresences();
  const calendar = usePresenceCalendar(entries);
  const { visibleEntries, selectedDate } = calendar;

  function renderEmptyList(): ReactElement | null {
    if (isLoading) return <ListPlaceholder />;
    if (!hasFullHistory) return null;
    return <EmptyPresenceList period={selectedDate ? 'day' : 'month'} />;
  }

  return (
    <ListScreen
      testID="presence-history"
      header={
        <ScreenTitleBar title={t('visits.historyTitle')} onBack={() => navigation.goBack()} />
      }
      onRefresh={refreshRecords}
      data={visibleEntries}
      keyExtractor={({ record }) => record.id}
      renderItem={({ item, index }) => (
        <ListGroupCell index={index} rowCount={visibleEntries.length}>
          <PresenceListItem presence={item.record} syncStatus={item.syncStatus} />
        </ListGroupCell>
      )}
      ListHeaderComponent={
        <View style={styles.overview}>
          {error !== null && (
            <PresenceHistoryBanner
              hasFullHistory={hasFullHistory}
              onRetry={() => void refreshRecords()}
            />
          )}
          <PresenceMonthOverview calendar={calendar} hasFullHistory={hasFullHistory} />
        </View>
      }
      ListEmptyComponent={renderEmptyList()}
    />
  );
}

const styles = StyleSheet.create({
  overview: { gap: spacingScale.md, paddingBottom: spacingScale.md },
});
