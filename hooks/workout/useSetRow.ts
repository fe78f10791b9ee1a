import {
  type DraftSet,
  findDraftSet,
  type SetPath,
  type SetTexts,
} from '@varco/domain/training/draft';
import { formatSetTexts } from '@varco/domain/training/draftCreation';
import { removeSet, startRest, updateSet } from '@varco/domain/training/draftEdits';
import {
  loadInputSchema,
  parseSetTexts,
  repsInputSchema,
} from '@varco/domain/training/draftParsing';
import type { SetValues } from '@varco/domain/training/exerciseHistory';
import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from 'expo-haptics';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { getInputError } from '@/i18n/getInputError';

import { useDraftEditor, useDraftState } from './DraftEditorContext';
import { useConfirmedRemoval } from './useConfirmedRemoval';

interface SetRowState {
  set: DraftSet;
  loadError: string | undefined;
  repsError: string | undefined;
  /** The field to focus after a completion or a save was refused because of this set. */
  refusedField: 'load' | 'reps' | null;
  changeTexts: (texts: Partial<SetTexts>) => void;
  copyValues: (values: SetValues) => void;
  toggleDone: () => void;
  requestRemoval: (setName: string) => void;
}

/** Returns null once the set at `path` has been removed. */
export function useSetRow(path: SetPath): SetRowState | null {
  const { t, i18n } = useTranslation();
  const editor = useDraftEditor();
  const { mode, updateDraft } = editor.getState();
  const removeIfConfirmed = useConfirmedRemoval();
  const set = useDraftState(({ draft }) => findDraftSet(draft, path));
  const isRefused = useDraftState(
    ({ refusal }) => refusal?.exerciseKey === path.exerciseKey && refusal.setKey === path.setKey,
  );
  if (!set) return null;

  function changeSet(changes: Partial<DraftSet>): void {
    updateDraft((draft) => updateSet(draft, path, changes));
  }

  function completeSet(texts: SetTexts): void {
    if (!parseSetTexts(texts)) {
      editor.setState({ refusal: { ...path, action: 'complete' } });
      void notificationAsync(NotificationFeedbackType.Error);
      return;
    }
    updateDraft((draft) => {
      const nextDraft = updateSet(draft, path, { isDone: true });
      return mode === 'log' ? startRest(nextDraft, path.exerciseKey, Date.now()) : nextDraft;
    });
    Keyboard.dismiss();
    void impactAsync(ImpactFeedbackStyle.Medium);
  }

  const loadError = getInputError(t, loadInputSchema, set.loadText);
  const invalidField = loadError ? 'load' : 'reps';
  // Blank reps are an error only once the set has to count.
  const shouldValidateReps = set.repsText !== '' || set.isDone || isRefused;

  return {
    set,
    loadError,
    repsError: shouldValidateReps ? getInputError(t, repsInputSchema, set.repsText) : undefined,
    refusedField: isRefused ? invalidField : null,
    changeTexts: changeSet,
    copyValues: (values) => changeSet(formatSetTexts(values, i18n.language)),
    toggleDone: () => (set.isDone ? changeSet({ isDone: false }) : completeSet(set)),
    requestRemoval: (setName) =>
      removeIfConfirmed(setName, [set], (draft) => removeSet(draft, path)),
  };
}
