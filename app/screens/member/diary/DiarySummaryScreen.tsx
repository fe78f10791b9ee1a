import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/routes';
import { QueryErrorBanner } from '@/app/screens/shared/QueryErrorBanner';
import { ActionButton } from '@/components/ActionButton';
import { EmptyView } from '@/components/EmptyView';
import { IconButton } from '@/components/IconButton';
import { ListPlaceholder } from '@/components/ListPlaceholder';
import { RadialGlow } from '@/components/RadialGlow';
import { ScreenTitleBar } from '@/components/ScreenTitleBar';
import { ScrollScreen } from '@/components/ScrollScreen';
import { useExercises } from '@/hooks/exercises/useExercises';
import { useDiaryDeletion } from '@/hooks/training/useDiaryDeletion';
import { useDiarySummary } from '@/hooks/training/useDiarySummary';
import { useFormatter } from '@/hooks/useFormatter';
import { useWorkoutLauncher } from '@/hooks/workout/useWorkoutLauncher';

import { DiarySummaryContent } from './DiarySummaryContent';

export function DiarySummaryScreen({
  route,
  navigation,
}: ScreenProps<'DiarySummary'>): ReactElement {
  const { entryId, isNew = false } = route.params;
  const { t } = useTranslation();
  const { formatRelativeDate } = useFormatter();
  const isFocused = useIsFocused();
  const { summary, isLoading, hasFullHistory, error, refreshRecords } = useDiarySummary(entryId);
  const exercises = useExercises();
  const { editEntry } = useWorkoutLauncher();
  const requestDeletion = useDiaryDeletion(entryId, closeScreen);

  function closeScreen(): void {
    navigation.goBack();
  }

  if (!summary) {
    return (
      <ScrollScreen
        header={<ScreenTitleBar title={t('diary.summary.title')} onBack={closeScreen} />}
      >
        {!hasFullHistory && (
          <QueryErrorBanner error={error} onRetry={() => void refreshRecords()} />
        )}
        {isLoading && <ListPlaceholder />}
        {/* `isFocused` is false while the screen closes after a deletion on this phone. */}
        {hasFullHistory && isFocused && (
          <EmptyView
            icon="notebook-remove-outline"
            tone="neutral"
            title={t('diary.summary.missing.title')}
            message={t('diary.summary.missing.message')}
          />
        )}
      </ScrollScreen>
    );
  }

  const { record } = summary.entry;
  return (
    <ScrollScreen
      backdrop={isNew && <RadialGlow centerY="20%" radiusX="80%" radiusY="26%" />}
      header={
        <ScreenTitleBar
          title={record.programmeDay?.name ?? t('training.freeWorkout')}
          subtitle={formatRelativeDate(record.date)}
          onBack={closeScreen}
          actions={
            <IconButton
              icon="pencil-outline"
              label={t('diary.summary.edit')}
              onPress={() => editEntry(record)}
            />
          }
        />
      }
      footer={isNew && <ActionButton label={t('common.done')} onPress={closeScreen} />}
    >
      {!exercises.data && (
        <QueryErrorBanner error={exercises.error} onRetry={exercises.retryQuery} />
      )}
      <DiarySummaryContent
        summary={summary}
        isNew={isNew}
        exercisesById={exercises.exercisesById}
        onOpenExercise={(exerciseId) => navigation.navigate('ExerciseDetail', { exerciseId })}
      />
      <ActionButton
        variant="danger"
        icon="trash-can-outline"
        label={t('diary.summary.delete')}
        onPress={requestDeletion}
      />
    </ScrollScreen>
  );
}
