import { MINUTE_MS } from '@varco/domain/common/calendar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ScreenProps } from '@/app/navigation/routes';
import { LoadFailureView } from '@/app/screens/shared/LoadFailureView';
import { QueryErrorBanner } from '@/app/screens/shared/QueryErrorBanner';
import { ListGroupCell } from '@/components/ListGroupCell';
import { ListScreen } from '@/components/ListScreen';
import { LoadingPlaceholder } from '@/components/LoadingPlaceholder';
import { ScreenTitleBar } from '@/components/ScreenTitleBar';
import { useLessonRoster } from '@/hooks/roster/useLessonRoster';
import { useNow } from '@/hooks/useNow';
import { cornerRadius, spacingScale } from '@/theme';

import { LessonActionMenu } from './LessonActionMenu';
import { LessonSummary } from './LessonSummary';
import { RosterEmptyView } from './RosterEmptyView';
import { RosterListItem } from './RosterListItem';
import { StaffBookingButton } from './StaffBookingButton';

const SUMMARY_PLACEHOLDER_HEIGHT = 144;

export function LessonRosterScreen({
  navigation,
  route,
}: ScreenProps<'LessonRoster'>): ReactElement {
  const { t } = useTranslation();
  const now = useNow(MINUTE_MS);
  const { lesson, entries, isEmpty, attendedCount, noShowCount, error, retryQuery } =
    useLessonRoster(route.params.lessonId);
  // The picker needs the bookings, to tell which members already have one.
  const isRosterLoaded = isEmpty || entries.length > 0;
  const hasLoadFailed = lesson === undefined && entries.length === 0 && error !== null;

  return (
    <ListScreen
      header={
        <>
          <ScreenTitleBar
            title={lesson?.title ?? t('roster.title')}
            onBack={() => navigation.goBack()}
            actions={
              lesson && <LessonActionMenu lesson={lesson} hasAttendance={attendedCount > 0} />
            }
          />
          {!hasLoadFailed && <QueryErrorBanner error={error} onRetry={retryQuery} />}
        </>
      }
      footer={
        lesson?.state === 'scheduled' &&
        isRosterLoaded && (
          <StaffBookingButton
            lesson={lesson}
            onPress={() => navigation.navigate('StaffBooking', { lesson })}
          />
        )
      }
      data={entries}
      keyExtractor={({ booking }) => booking.id}
      renderItem={({ item: entry, index }) => (
        <ListGroupCell index={index} rowCount={entries.length}>
          <RosterListItem {...entry} now={now} />
        </ListGroupCell>
      )}
      ListHeaderComponent={
        <View style={styles.summary}>
          {lesson && (
            <LessonSummary
              lesson={lesson}
              attendedCount={attendedCount}
              noShowCount={noShowCount}
            />
          )}
          {lesson === undefined && error === null && (
            <LoadingPlaceholder
              height={SUMMARY_PLACEHOLDER_HEIGHT}
              borderRadius={cornerRadius.card}
            />
          )}
        </View>
      }
      ListEmptyComponent={
        hasLoadFailed ? (
          <LoadFailureView error={error} onRetry={retryQuery} />
        ) : (
          <RosterEmptyView lesson={lesson} isEmpty={isEmpty} error={error} />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  summary: { marginBottom: spacingScale.md },
});
