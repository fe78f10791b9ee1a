import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type FlatList, type ListRenderItemInfo } from 'react-native';

import type { HomeTabParams } from '@/app/navigation/routes';
import { ListScreen } from '@/components/ListScreen';
import { SectionTitle } from '@/components/SectionTitle';
import { SegmentedControl } from '@/components/SegmentedControl';
import { TextLink } from '@/components/TextLink';
import { useMemberWeek, type LessonEntry } from '@/hooks/lessons/useMemberWeek';
import { useWeekSelection } from '@/hooks/lessons/useWeekSelection';
import { useFormatter } from '@/hooks/useFormatter';
import { spacingScale } from '@/theme';

import { DayStrip } from '../../shared/lessons/DayStrip';
import { LessonListPlaceholder } from '../../shared/lessons/LessonListPlaceholder';
import { WeekTitleBar } from '../../shared/lessons/WeekTitleBar';
import { LoadFailureView } from '../../shared/LoadFailureView';
import { QueryErrorBanner } from '../../shared/QueryErrorBanner';
import { LessonNotices } from './LessonNotices';
import { LessonsEmptyView } from './LessonsEmptyView';
import { MemberLessonCard } from './MemberLessonCard';

/** `all` lists the selected day, and `booked` the member's bookings of the whole week. */
const LESSON_FILTERS = ['all', 'booked'] as const;
type LessonFilter = (typeof LESSON_FILTERS)[number];

export function LessonsScreen({
  route,
}: BottomTabScreenProps<HomeTabParams, 'Lessons'>): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const selection = useWeekSelection(route.params);
  const { weekStart, selectedDate, selectDate } = selection;
  const { entries, currentBookings, laterBookingDate, error, retryQuery } =
    useMemberWeek(weekStart);
  const [filter, setFilter] = useState<LessonFilter>('all');
  const listRef = useRef<FlatList<LessonEntry>>(null);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [selectedDate]);

  const isBookingList = filter === 'booked';
  const bookedEntries = entries?.filter(({ hasBooking }) => hasBooking) ?? [];
  const dayEntries = entries?.filter(({ date }) => date === selectedDate) ?? [];

  function renderEntry({ item, index }: ListRenderItemInfo<LessonEntry>): ReactElement {
    const hasDayTitle = isBookingList && item.date !== bookedEntries[index - 1]?.date;
    return (
      <View style={styles.stack}>
        {hasDayTitle && <SectionTitle title={formatDate(item.date, 'full')} />}
        <MemberLessonCard lesson={item.lesson} status={item.status} />
      </View>
    );
  }

  function renderEmptyState(): ReactElement {
    if (!entries)
      return error === null ? (
        <LessonListPlaceholder />
      ) : (
        <LoadFailureView error={error} onRetry={retryQuery} />
      );
    return (
      <LessonsEmptyView
        isWeekEmpty={entries.length === 0}
        isBookingList={isBookingList}
        onShowAll={() => setFilter('all')}
      />
    );
  }

  return (
    <ListScreen
      ref={listRef}
      header={<WeekTitleBar title={t('navigation.lessons')} selection={selection} />}
      contentStyle={styles.stack}
      data={isBookingList ? bookedEntries : dayEntries}
      keyExtractor={({ lesson }) => lesson.id}
      renderItem={renderEntry}
      ListHeaderComponent={
        <View style={styles.stack}>
          <SegmentedControl
            label={t('lessons.filter.label')}
            options={LESSON_FILTERS.map((value) => ({
              value,
              label: t(`lessons.filter.${value}`),
            }))}
            value={filter}
            onChange={setFilter}
          />
          {!isBookingList && (
            <DayStrip selection={selection} bookedDates={bookedEntries.map(({ date }) => date)} />
          )}
          {entries && <QueryErrorBanner error={error} onRetry={retryQuery} />}
          <LessonNotices bookings={currentBookings} />
        </View>
      }
      ListEmptyComponent={renderEmptyState()}
      ListFooterComponent={
        isBookingList && laterBookingDate ? (
          <TextLink
            label={t('lessons.laterBooking', { date: formatDate(laterBookingDate, 'full') })}
            onPress={() => selectDate(laterBookingDate)}
          />
        ) : null
      }
    />
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacingScale.md },
});
