import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { StoredDataBanner } from '@/app/screens/shared/StoredDataBanner';
import { ListGroupCell } from '@/components/ListGroupCell';
import { ListPlaceholder } from '@/components/ListPlaceholder';
import { ListScreen } from '@/components/ListScreen';
import { ScreenTitleBar } from '@/components/ScreenTitleBar';
import type { RecordCalendar } from '@/hooks/records/useRecordCalendar';
import type { RecordsResult } from '@/hooks/records/useRecords';
import type { RecordEntry, SyncableRecord } from '@/store/records/collectionState';
import { spacingScale } from '@/theme';

import { EmptyHistoryList } from './EmptyHistoryList';
import type { HistoryKeyPrefix } from './historyKeyPrefix';
import { MonthOverview } from './MonthOverview';

interface RecordHistoryProps<Data> {
  testID: string;
  keyPrefix: HistoryKeyPrefix;
  records: RecordsResult<unknown>;
  calendar: RecordCalendar<Data>;
  renderEntry: (entry: RecordEntry<Data>) => ReactElement;
}

/** A whole screen: a calendar above the records of its month, or of its selected day. */
export function RecordHistory<Data extends SyncableRecord>({
  testID,
  keyPrefix,
  records,
  calendar,
  renderEntry,
}: RecordHistoryProps<Data>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { hasFullHistory, isLoading, error, refreshRecords } = records;
  const { visibleEntries, selectedDate } = calendar;

  function renderEmptyList(): ReactElement | null {
    if (isLoading) return <ListPlaceholder />;
    if (!hasFullHistory) return null;
    return <EmptyHistoryList keyPrefix={keyPrefix} period={selectedDate ? 'day' : 'month'} />;
  }

  return (
    <ListScreen
      testID={testID}
      header={
        <ScreenTitleBar title={t(`${keyPrefix}.historyTitle`)} onBack={() => navigation.goBack()} />
      }
      onRefresh={refreshRecords}
      data={visibleEntries}
      keyExtractor={({ record }) => record.id}
      renderItem={({ item, index }) => (
        <ListGroupCell index={index} rowCount={visibleEntries.length}>
          {renderEntry(item)}
        </ListGroupCell>
      )}
      ListHeaderComponent={
        <View style={styles.overview}>
          {error !== null && (
            <StoredDataBanner
              keyPrefix={keyPrefix}
              hasStoredData={hasFullHistory}
              onRetry={() => void refreshRecords()}
            />
          )}
          <MonthOverview
            keyPrefix={keyPrefix}
            calendar={calendar}
            hasFullHistory={hasFullHistory}
          />
        </View>
      }
      ListEmptyComponent={renderEmptyList()}
    />
  );
}

const styles = StyleSheet.create({
  overview: { gap: spacingScale.md, paddingBottom: spacingScale.md },
});
