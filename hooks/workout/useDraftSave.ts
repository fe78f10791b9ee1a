import { countDraftSets, type DiaryDraft, type SetCounts } from '@varco/domain/training/draft';
import { markAllSetsDone, parseDraft } from '@varco/domain/training/draftParsing';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { showToast } from '@/components/showToast';

import { useRecordActions } from '../records/useRecordActions';
import { useToday } from '../useToday';
import { useDraftEditor } from './DraftEditorContext';
import { useDraftIssueToast } from './useDraftIssueToast';
import { useStoredDraftUpdate } from './useStoredDraftUpdate';

export type IncompleteSetsAnswer = 'count' | 'drop' | 'cancel';

type SaveState =
  { phase: 'idle' | 'saving' | 'saved' } | { phase: 'confirming'; setCounts: SetCounts };

interface DraftSave {
  saveState: SaveState;
  /** Saves at once if every set is done, and otherwise enters the `confirming` phase. */
  requestSave: () => void;
  answerIncompleteSets: (answer: IncompleteSetsAnswer) => void;
}

export function useDraftSave(): DraftSave {
  const { t } = useTranslation();
  const editor = useDraftEditor();
  const today = useToday();
  const { saveRecord } = useRecordActions('diaryEntries');
  const updateStoredDraft = useStoredDraftUpdate();
  const showIssueToast = useDraftIssueToast();
  const [saveState, setSaveState] = useState<SaveState>({ phase: 'idle' });

  async function saveDoneSets(draft: DiaryDraft): Promise<void> {
    const result = parseDraft(draft, today);
    if ('issue' in result) {
      if (result.issue.code === 'invalidSet')
        editor.setState({ refusal: { ...result.issue.path, action: 'save' } });
      showIssueToast(result.issue.code);
      return;
    }

    setSaveState({ phase: 'saving' });
    try {
      await saveRecord(draft.entryId, result.content);
    } catch {
      setSaveState({ phase: 'idle' });
      showToast({ tone: 'danger', title: t('workout.storageFailure') });
      return;
    }
    if (editor.getState().mode === 'log') updateStoredDraft(() => null);
    void notificationAsync(NotificationFeedbackType.Success);
    setSaveState({ phase: 'saved' });
  }

  function requestSave(): void {
    Keyboard.dismiss();
    const { draft } = editor.getState();
    const setCounts = countDraftSets(draft);
    if (setCounts.doneSetCount < setCounts.setCount)
      setSaveState({ phase: 'confirming', setCounts });
    else void saveDoneSets(draft);
  }

  function answerIncompleteSets(answer: IncompleteSetsAnswer): void {
    setSaveState({ phase: 'idle' });
    const { draft } = editor.getState();
    if (answer === 'count') void saveDoneSets(markAllSetsDone(draft));
    if (answer === 'drop') void saveDoneSets(draft);
  }

  return { saveState, requestSave, answerIncompleteSets };
}
