import { useNavigation } from '@react-navigation/native';
import type { DiaryEntry } from '@varco/domain/training/diaryEntry';
import { countDraftSets, type DiaryDraft, type SetCounts } from '@varco/domain/training/draft';
import {
  createEmptyDraft,
  createEntryDraft,
  createProgrammeDraft,
  type DraftOptions,
} from '@varco/domain/training/draftCreation';
import type { Programme } from '@varco/domain/training/programme';
import { useTranslation } from 'react-i18next';

import { useConfirmDialog } from '@/components/useConfirmDialog';
import { generateUuid } from '@/services/random';

import { useSession } from '../useSession';
import { useStoredDraftUpdate } from './useStoredDraftUpdate';
import { useUnsavedDraft } from './useUnsavedDraft';

export interface DraftSummary extends SetCounts {
  /** The name of the programme day, or null for a free workout. */
  title: string | null;
}

/** Every function opens the Diary Entry screen. */
interface WorkoutLauncher {
  draftSummary: DraftSummary | null;
  startWorkout: (programme: Programme, dayIndex: number) => void;
  startFreeWorkout: () => void;
  resumeWorkout: () => void;
  /** Leaves the workout in progress unchanged. */
  editEntry: (entry: DiaryEntry) => void;
}

export function useWorkoutLauncher(): WorkoutLauncher {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const { timezone } = useSession().centre;
  const requestConfirmation = useConfirmDialog();
  const updateStoredDraft = useStoredDraftUpdate();
  const { isRestored, draft } = useUnsavedDraft();
  const title = draft?.programmeDay?.name ?? null;

  function confirmReplacement(): Promise<boolean> {
    return requestConfirmation({
      title: t('workout.replaceDialog.title'),
      message: t('workout.replaceDialog.message', { title: title ?? t('training.freeWorkout') }),
      confirmLabel: t('workout.replaceDialog.confirm'),
      cancelLabel: t('workout.replaceDialog.cancel'),
      isDestructive: true,
    });
  }

  async function startDraft(createDraft: (options: DraftOptions) => DiaryDraft): Promise<void> {
    // The second tap of a double tap arrives after the screen has lost focus.
    if (!isRestored || !navigation.isFocused()) return;
    if (draft && !(await confirmReplacement())) return;
    const options = { entryId: generateUuid(), now: Date.now(), timezone, locale: i18n.language };
    const newDraft = createDraft(options);
    updateStoredDraft(() => newDraft);
    navigation.navigate('DiaryEntry', { mode: 'log', initialDraft: newDraft });
  }

  return {
    draftSummary: draft && { title, ...countDraftSets(draft) },
    startWorkout: (programme, dayIndex) =>
      void startDraft((options) => createProgrammeDraft(programme, dayIndex, options)),
    startFreeWorkout: () => void startDraft(createEmptyDraft),
    resumeWorkout: () => {
      if (draft) navigation.navigate('DiaryEntry', { mode: 'log', initialDraft: draft });
    },
    editEntry: (entry) =>
      navigation.navigate('DiaryEntry', {
        mode: 'edit',
        initialDraft: createEntryDraft(entry, i18n.language),
      }),
  };
}
