import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ListGroup } from '@/components/ListGroup';
import { ListPlaceholder } from '@/components/ListPlaceholder';
import { RetryBanner } from '@/components/RetryBanner';
import { SectionTitle } from '@/components/SectionTitle';
import type { RecordsResult } from '@/hooks/records/useRecords';
import type { RecordEntry, SyncableRecord } from '@/store/records/collectionState';
import { spacingScale } from '@/theme';

import { EmptyHistoryList } from './EmptyHistoryList';
import type { HistoryKeyPrefix } from './historyKeyPrefix';

interface RecentRecordsProps<Data> {
  testID: string;
  keyPrefix: HistoryKeyPrefix;
  records: RecordsResult<Data>;
  renderEntry: (entry: RecordEntry<Data>) => ReactElement;
  onSeeAll: () => void;
}

export function RecentRecords<Data extends SyncableRecord>({
  testID,
  keyPrefix,
  records,
  renderEntry,
  onSeeAll,
}: RecentRecordsProps<Data>): ReactElement {
  const { t } = useTranslation();
  const { entries, hasFullHistory, isLoading, refreshRecords } = records;
  const isEmpty = entries.length === 0;

  return (
    <View testID={testID} style={styles.section}>
      <SectionTitle
        title={t(`${keyPrefix}.recentTitle`)}
        action={isEmpty ? undefined : { label: t('common.seeAll'), onPress: onSeeAll }}
      />
      {!hasFullHistory && !isLoading && (
        <RetryBanner message={t(`${keyPrefix}.loadError`)} onRetry={() => void refreshRecords()} />
      )}
      {isEmpty && isLoading && <ListPlaceholder />}
      {isEmpty && hasFullHistory && <EmptyHistoryList keyPrefix={keyPrefix} period="history" />}
      {!isEmpty && (
        <ListGroup>
          {entries.map((entry) => (
            <Fragment key={entry.record.id}>{renderEntry(entry)}</Fragment>
          ))}
        </ListGroup>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacingScale.md },
});
