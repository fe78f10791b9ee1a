import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CorruptDataBanner } from '@/app/screens/shared/CorruptDataBanner';
import { StoredDataBanner } from '@/app/screens/shared/StoredDataBanner';
import { ActionButton } from '@/components/ActionButton';
import { ScrollScreen } from '@/components/ScrollScreen';
import { useTrainingOverview } from '@/hooks/training/useTrainingOverview';
import { useWorkoutLauncher } from '@/hooks/workout/useWorkoutLauncher';

import { DiaryListItem } from '../diary/DiaryListItem';
import { RecentRecords } from '../history/RecentRecords';
import { NoProgrammeCard } from './NoProgrammeCard';
import { ProgrammeOverview } from './ProgrammeOverview';
import { ProgrammePlaceholder } from './ProgrammePlaceholder';
import { ResumeWorkoutCard } from './ResumeWorkoutCard';
import { TrainingTitleBar } from './TrainingTitleBar';

export function TrainingScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const overview = useTrainingOverview();
  const { draftSummary, startWorkout, startFreeWorkout, resumeWorkout } = useWorkoutLauncher();
  const { programme, recentDiary, isLoading, refreshOverview } = overview;
  const hasDraft = draftSummary !== null;

  function renderProgramme(): ReactElement | null {
    if (isLoading) return <ProgrammePlaceholder />;
    if (!programme) return null;
    return (
      <ProgrammeOverview
        // A new programme or a newly saved workout resets the selection to the suggested day.
        key={[programme.id, recentDiary.entries[0]?.record.id].join()}
        days={programme.days}
        progress={overview.progress}
        exercisesById={overview.exercisesById}
        hasDraft={hasDraft}
        onStartDay={(dayIndex) => startWorkout(programme, dayIndex)}
        onOpenExercise={(exerciseId) => navigation.navigate('ExerciseDetail', { exerciseId })}
      />
    );
  }

  return (
    <ScrollScreen header={<TrainingTitleBar programme={programme} />} onRefresh={refreshOverview}>
      {overview.hasError && (
        <StoredDataBanner
          keyPrefix="training.banner"
          hasStoredData={overview.hasStoredData}
          onRetry={() => void refreshOverview()}
        />
      )}
      <CorruptDataBanner dataKind="diaryDraft" />
      <CorruptDataBanner dataKind="diaryEntries" />
      {hasDraft && <ResumeWorkoutCard {...draftSummary} onResume={resumeWorkout} />}
      {programme === null ? (
        <NoProgrammeCard hasDraft={hasDraft} onStartFreeWorkout={startFreeWorkout} />
      ) : (
        <>
          {renderProgramme()}
          <ActionButton
            variant="secondary"
            icon="plus"
            label={t('training.startFreeWorkout')}
            onPress={startFreeWorkout}
          />
        </>
      )}
      <RecentRecords
        testID="recent-diary"
        keyPrefix="diary"
        records={recentDiary}
        renderEntry={(entry) => <DiaryListItem entry={entry} />}
        onSeeAll={() => navigation.navigate('DiaryHistory')}
      />
    </ScrollScreen>
  );
}
