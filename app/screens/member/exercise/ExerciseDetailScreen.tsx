import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/routes';
import { LoadFailureView } from '@/app/screens/shared/LoadFailureView';
import { EmptyView } from '@/components/EmptyView';
import { ListPlaceholder } from '@/components/ListPlaceholder';
import { LoadingPlaceholder } from '@/components/LoadingPlaceholder';
import { ScreenTitleBar } from '@/components/ScreenTitleBar';
import { ScrollScreen } from '@/components/ScrollScreen';
import { useExercises } from '@/hooks/exercises/useExercises';
import { useCaptureSuspension } from '@/hooks/headset/useCaptureSuspension';
import { useIsScreenVisible } from '@/hooks/useIsScreenVisible';
import { cornerRadius } from '@/theme';

import { ExerciseDetail } from './ExerciseDetail';

export function ExerciseDetailScreen({
  route,
  navigation,
}: ScreenProps<'ExerciseDetail'>): ReactElement {
  const { t } = useTranslation();
  const { exercisesById, isLoading, error, retryQuery } = useExercises();
  const exercise = exercisesById.get(route.params.exerciseId);
  const isScreenVisible = useIsScreenVisible();
  // expo-video replaces the iOS audio category that the headset button depends on.
  useCaptureSuspension(isScreenVisible);

  if (exercise) return <ExerciseDetail exercise={exercise} onBack={() => navigation.goBack()} />;
  return (
    <ScrollScreen
      header={
        <ScreenTitleBar title={t('exercises.detail.title')} onBack={() => navigation.goBack()} />
      }
    >
      {error !== null && <LoadFailureView error={error} onRetry={retryQuery} />}
      {isLoading && (
        <>
          <LoadingPlaceholder height={260} borderRadius={cornerRadius.card} />
          <ListPlaceholder />
        </>
      )}
      {!isLoading && error === null && (
        <EmptyView
          icon="dumbbell"
          title={t('exercises.detail.missingTitle')}
          message={t('exercises.detail.missingMessage')}
        />
      )}
    </ScrollScreen>
  );
}
