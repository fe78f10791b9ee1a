import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { filterByStartDate } from '@varco/domain/lessons/lessonWeek';
import { hasRoomConflict } from '@varco/domain/lessons/roomConflicts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { StaffTabParams } from '@/app/navigation/routes';
import { DayStrip } from '@/app/screens/shared/lessons/DayStrip';
import { LessonListPlaceholder } from '@/app/screens/shared/lessons/LessonListPlaceholder';
import { WeekTitleBar } from '@/app/screens/shared/lessons/WeekTitleBar';
import { LoadFailureView } from '@/app/screens/shared/LoadFailureView';
import { QueryErrorBanner } from '@/app/screens/shared/QueryErrorBanner';
import { EmptyView } from '@/components/EmptyView';
import { IconButton } from '@/components/IconButton';
import { ListScreen } from '@/components/ListScreen';
import { useWeekLessons } from '@/hooks/lessons/useWeekLessons';
import { useWeekSelection } from '@/hooks/lessons/useWeekSelection';
import { useSession } from '@/hooks/useSession';
import { spacingScale } from '@/theme';

import { TimetableLessonCard } from './TimetableLessonCard';

export function TimetableScreen({
  route,
}: BottomTabScreenProps<StaffTabParams, 'Timetable'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { timezone } = useSession().centre;
  const selection = useWeekSelection(route.params);
  const { selectedDate, weekStart } = selection;
  const { data, error, isLoading, retryQuery } = useWeekLessons(weekStart);
  const weekLessons = data ?? [];
  const addAction = {
    icon: 'plus',
    label: t('timetable.addLesson'),
    onPress: () => navigation.navigate('LessonEditor', { mode: 'create', date: selectedDate }),
  } as const;

  function renderEmptyList(): ReactElement {
    if (isLoading) return <LessonListPlaceholder />;
    if (data === undefined) return <LoadFailureView error={error} onRetry={retryQuery} />;
    const emptyKey = data.length === 0 ? 'emptyWeek' : 'emptyDay';
    return (
      <EmptyView
        icon="calendar-blank-outline"
        title={t(`lessons.${emptyKey}.title`)}
        message={t(`timetable.${emptyKey}Message`)}
        action={addAction}
      />
    );
  }

  return (
    <ListScreen
      header={
        <>
          <WeekTitleBar
            title={t('navigation.timetable')}
            selection={selection}
            actions={<IconButton variant="primary" {...addAction} />}
          />
          <DayStrip selection={selection} />
          {data && <QueryErrorBanner error={error} onRetry={retryQuery} />}
        </>
      }
      contentStyle={styles.list}
      data={filterByStartDate(weekLessons, selectedDate, timezone)}
      keyExtractor={(lesson) => lesson.id}
      renderItem={({ item: lesson }) => (
        <TimetableLessonCard
          lesson={lesson}
          hasRoomConflict={hasRoomConflict(lesson, weekLessons)}
          onPress={() => navigation.navigate('LessonRoster', { lessonId: lesson.id })}
        />
      )}
      ListEmptyComponent={renderEmptyList()}
    />
  );
}

const styles = StyleSheet.create({
  list: { gap: spacingScale.md },
});
