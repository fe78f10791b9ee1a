import { useNavigation } from '@react-navigation/native';
import type { Exercise } from '@varco/domain/training/exercise';
import type { ProgrammeItem } from '@varco/domain/training/programme';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ExerciseThumbnail } from '@/app/screens/shared/exercises/ExerciseThumbnail';
import { ActionMenu, type MenuAction } from '@/components/ActionMenu';
import { AppText } from '@/components/AppText';
import { FeedbackPressable } from '@/components/FeedbackPressable';
import { LoadingPlaceholder } from '@/components/LoadingPlaceholder';
import { StatusChip } from '@/components/StatusChip';
import { useTrainingFormatter } from '@/hooks/training/useTrainingFormatter';
import { spacingScale, textStyles } from '@/theme';

interface DraftExerciseHeaderProps {
  exerciseId: string;
  /** Undefined until the exercise library has loaded. */
  exercise: Exercise | undefined;
  exerciseName: string;
  isLoading: boolean;
  programmeItem: ProgrammeItem | null;
  hasNewBest: boolean;
  onRemoveSets: () => void;
  onRemoveExercise: () => void;
}

export function DraftExerciseHeader({
  exerciseId,
  exercise,
  exerciseName,
  isLoading,
  programmeItem,
  hasNewBest,
  onRemoveSets,
  onRemoveExercise,
}: DraftExerciseHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatPlan } = useTrainingFormatter();

  function handleShowDetail(): void {
    navigation.navigate('ExerciseDetail', { exerciseId });
  }

  const actions: MenuAction[] = [
    {
      icon: 'play-circle-outline',
      label: t('workout.exerciseMenu.showDetail'),
      onSelect: handleShowDetail,
    },
    { icon: 'playlist-minus', label: t('workout.exerciseMenu.removeSets'), onSelect: onRemoveSets },
    {
      icon: 'trash-can-outline',
      tone: 'danger',
      label: t('workout.exerciseMenu.removeExercise'),
      onSelect: onRemoveExercise,
    },
  ];

  return (
    <View style={styles.header}>
      <FeedbackPressable onPress={handleShowDetail} style={styles.summary}>
        <ExerciseThumbnail exercise={exercise} />
        <View style={styles.details}>
          <View style={styles.text}>
            {isLoading ? (
              <LoadingPlaceholder width="60%" height={textStyles.bodyStrong.lineHeight} />
            ) : (
              <AppText variant="bodyStrong">{exerciseName}</AppText>
            )}
            {programmeItem && (
              <AppText variant="caption" color="textSecondary">
                {formatPlan(programmeItem)}
              </AppText>
            )}
          </View>
          {hasNewBest && <StatusChip tone="warning" icon="trophy" label={t('training.newBest')} />}
        </View>
      </FeedbackPressable>
      <ActionMenu
        variant="plain"
        label={t('workout.exerciseMenu.label', { exerciseName })}
        title={exerciseName}
        actions={actions}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', padding: spacingScale.md },
  summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacingScale.md },
  details: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacingScale.xs,
  },
  text: { flexGrow: 1, maxWidth: '100%' },
});
