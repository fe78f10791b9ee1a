import type { ReactElement } from 'react';

import type { ScreenProps } from '@/app/navigation/routes';
import { DraftEditorContext } from '@/hooks/workout/DraftEditorContext';
import { useAutosavedEditor } from '@/hooks/workout/useAutosavedEditor';

import { DraftExerciseList } from './DraftExerciseList';
import { WorkoutFrame } from './WorkoutFrame';
import { WorkoutTitleBar } from './WorkoutTitleBar';
import { WorkoutTotals } from './WorkoutTotals';

export function DiaryEntryScreen({ navigation, route }: ScreenProps<'DiaryEntry'>): ReactElement {
  const editor = useAutosavedEditor(route.params.mode, route.params.initialDraft);

  return (
    <DraftEditorContext value={editor}>
      <WorkoutFrame
        header={
          <>
            <WorkoutTitleBar onBack={() => navigation.goBack()} />
            <WorkoutTotals />
          </>
        }
      >
        <DraftExerciseList />
      </WorkoutFrame>
    </DraftEditorContext>
  );
}
