import type { DiaryDraft } from '@varco/domain/training/draft';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/showToast';

import { useMemberRuntime } from '../useMemberRuntime';

type UpdateStoredDraft = (getNextDraft: (draft: DiaryDraft | null) => DiaryDraft | null) => void;

/** Returns a function that changes the workout in progress at once, and reports a failed write. */
export function useStoredDraftUpdate(): UpdateStoredDraft {
  const { t } = useTranslation();
  const { updateValue } = useMemberRuntime().diaryDraftStore.getState();

  return (getNextDraft) => {
    updateValue(getNextDraft).catch(() =>
      showToast({ tone: 'danger', title: t('workout.storageFailure') }),
    );
  };
}
