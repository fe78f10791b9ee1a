import { type DiaryEntry, MAX_SET_COUNT } from '@varco/domain/training/diaryEntry';
import { countDraftSets } from '@varco/domain/training/draft';
import { formatSetTexts } from '@varco/domain/training/draftCreation';
import { addExercise, addSet } from '@varco/domain/training/draftEdits';
import { getLastSets } from '@varco/domain/training/exerciseHistory';
import { useTranslation } from 'react-i18next';

import { useDraftEditor } from './DraftEditorContext';
import { useDraftIssueToast } from './useDraftIssueToast';

interface DraftAdditions {
  /** Returns whether another set fits, and names the limit to the member if it does not. */
  checkSetLimit: () => boolean;
  appendSet: (exerciseKey: number) => void;
  /** Prefills the sets of the exercise's latest session in `earlierEntries`. */
  appendExercise: (exerciseId: string, earlierEntries: DiaryEntry[]) => void;
}

export function useDraftAdditions(): DraftAdditions {
  const { i18n } = useTranslation();
  const editor = useDraftEditor();
  const { updateDraft } = editor.getState();
  const showIssueToast = useDraftIssueToast();

  function getRemainingSetCount(): number {
    return MAX_SET_COUNT - countDraftSets(editor.getState().draft).setCount;
  }

  function checkSetLimit(): boolean {
    const isBelowLimit = getRemainingSetCount() > 0;
    if (!isBelowLimit) showIssueToast('tooManySets');
    return isBelowLimit;
  }

  function appendSet(exerciseKey: number): void {
    if (checkSetLimit()) updateDraft((draft) => addSet(draft, exerciseKey));
  }

  function appendExercise(exerciseId: string, earlierEntries: DiaryEntry[]): void {
    const prefills = getLastSets(earlierEntries, exerciseId)
      .slice(0, getRemainingSetCount())
      .map((set) => formatSetTexts(set, i18n.language));
    updateDraft((draft) => addExercise(draft, exerciseId, prefills));
  }

  return { checkSetLimit, appendSet, appendExercise };
}
