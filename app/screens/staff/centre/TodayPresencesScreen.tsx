import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { ScreenProps } from '@/app/navigation/routes';
import { LoadFailureView } from '@/app/screens/shared/LoadFailureView';
import { QueryErrorBanner } from '@/app/screens/shared/QueryErrorBanner';
import { EmptyView } from '@/components/EmptyView';
import { ListGroupCell } from '@/components/ListGroupCell';
import { ListPlaceholder } from '@/components/ListPlaceholder';
import { ListScreen } from '@/components/ListScreen';
import { ScreenTitleBar } from '@/components/ScreenTitleBar';
import { StatusChip } from '@/components/StatusChip';
import { useTodayPresences } from '@/hooks/centre/useTodayPresences';
import { useFormatter } from '@/hooks/useFormatter';
import { useToday } from '@/hooks/useToday';
import { spacingScale } from '@/theme';

import { CentrePresenceItem } from './CentrePresenceItem';

const FIRST_PAGE_SIZE = 30;

export function TodayPresencesScreen({ navigation }: ScreenProps<'TodayPresences'>): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const today = useToday();
  const { rows, isEmpty, isLoading, error, loadNextPage, retryQuery } =
    useTodayPresences(FIRST_PAGE_SIZE);

  function renderEmptyList(): ReactElement | null {
    if (isEmpty) {
      return (
        <EmptyView
          icon="door"
          title={t('centre.presences.emptyTitle')}
          message={t('centre.presences.emptyMessage')}
        />
      );
    }
    return error === null ? null : <LoadFailureView error={error} onRetry={retryQuery} />;
  }

  return (
    <ListScreen
      testID="today-presences"
      header={
        <>
          <ScreenTitleBar
            title={t('centre.presences.title')}
            subtitle={formatDate(today, 'full')}
            onBack={() => navigation.goBack()}
            actions={
              error === null && (
                <StatusChip
                  tone="success"
                  icon="circle-medium"
                  label={t('centre.presences.live')}
                />
              )
            }
          />
          {(isEmpty || rows.length > 0) && <QueryErrorBanner error={error} onRetry={retryQuery} />}
        </>
      }
      data={rows}
      keyExtractor={({ presence }) => presence.id}
      renderItem={({ item: row, index }) => (
        <ListGroupCell index={index} rowCount={rows.length}>
          <CentrePresenceItem {...row} />
        </ListGroupCell>
      )}
      onEndReached={loadNextPage}
      ListEmptyComponent={renderEmptyList()}
      ListFooterComponent={isLoading ? <ListPlaceholder leadingShape="circle" /> : null}
      ListFooterComponentStyle={rows.length > 0 && styles.footer}
    />
  );
}

const styles = StyleSheet.create({
  footer: { marginTop: spacingScale.md },
});
