import type { Exercise } from '@varco/domain/training/exercise';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ExerciseVideo } from '@/app/screens/shared/exercises/ExerciseVideo';
import { ListGroupCell } from '@/components/ListGroupCell';
import { ListScreen } from '@/components/ListScreen';
import { ScreenTitleBar } from '@/components/ScreenTitleBar';
import { SectionTitle } from '@/components/SectionTitle';
import { useExerciseHistory } from '@/hooks/exercises/useExerciseHistory';
import { spacingScale } from '@/theme';

import { CueList } from './CueList';
import { ExerciseHistorySummary } from './ExerciseHistorySummary';
import { ExerciseSessionItem } from './ExerciseSessionItem';

interface ExerciseDetailProps {
  exercise: Exercise;
  onBack: () => void;
}

export function ExerciseDetail({ exercise, onBack }: ExerciseDetailProps): ReactElement {
  const { t } = useTranslation();
  const history = useExerciseHistory(exercise.id);
  const { sessions, personalBest } = history;

  return (
    <ListScreen
      header={
        <ScreenTitleBar
          title={exercise.name}
          subtitle={t(`exercises.muscleGroups.${exercise.muscleGroup}`)}
          onBack={onBack}
        />
      }
      data={sessions}
      keyExtractor={(session) => session.entryId}
      renderItem={({ item: session, index }) => (
        <ListGroupCell index={index} rowCount={sessions.length}>
          <ExerciseSessionItem session={session} bestSet={personalBest?.set} />
        </ListGroupCell>
      )}
      ListHeaderComponent={
        <View style={styles.overview}>
          <ExerciseVideo videoUrl={exercise.videoUrl} />
          <SectionTitle title={t('exercises.detail.cues')} />
          <CueList cues={exercise.cues} />
          <SectionTitle title={t('exercises.detail.history')} />
          <ExerciseHistorySummary history={history} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  overview: { gap: spacingScale.md, marginBottom: spacingScale.md },
});
