import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/showToast';
import { useConfirmDialog } from '@/components/useConfirmDialog';

import { useRecordActions } from '../records/useRecordActions';
import { useErrorToast } from '../useErrorToast';

/** Returns a function that asks for confirmation, deletes the entry and calls `onDeleted`. */
export function useDiaryDeletion(entryId: string, onDeleted: () => void): () => Promise<void> {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmDialog();
  const showErrorToast = useErrorToast();
  const { deleteRecord } = useRecordActions('diaryEntries');

  return async () => {
    const isConfirmed = await requestConfirmation({
      title: t('diary.deleteDialog.title'),
      message: t('diary.deleteDialog.message'),
      confirmLabel: t('diary.deleteDialog.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;

    try {
      await deleteRecord(entryId);
      showToast({ tone: 'success', title: t('diary.deleted') });
      onDeleted();
    } catch (error) {
      showErrorToast(error);
    }
  };
}
