import type { DiaryDraft, DraftSet } from '@varco/domain/training/draft';
import { useTranslation } from 'react-i18next';

import { useConfirmDialog } from '@/components/useConfirmDialog';

import { useDraftUpdate } from './DraftEditorContext';

type RemoveIfConfirmed = (
  name: string,
  removedSets: DraftSet[],
  applyRemoval: (draft: DiaryDraft) => DiaryDraft,
) => void;

/** Returns a function that applies a removal, asking first if any of `removedSets` is done. */
export function useConfirmedRemoval(): RemoveIfConfirmed {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmDialog();
  const updateDraft = useDraftUpdate();

  return (name, removedSets, applyRemoval) => {
    const doneSetCount = removedSets.filter(({ isDone }) => isDone).length;
    if (doneSetCount === 0) {
      updateDraft(applyRemoval);
      return;
    }
    void requestConfirmation({
      title: t('workout.removeDialog.title', { name }),
      message: t('workout.removeDialog.message', { count: doneSetCount }),
      confirmLabel: t('workout.removeDialog.confirm'),
      isDestructive: true,
    }).then((isConfirmed) => {
      if (isConfirmed) updateDraft(applyRemoval);
    });
  };
}
