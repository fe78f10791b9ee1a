import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/showToast';

import { useRecordActions } from '../records/useRecordActions';
import { useConfirmedAction } from '../useConfirmedAction';

/** Returns a function that asks for confirmation, deletes the entry and calls `onDeleted`. */
export function useDiaryDeletion(entryId: string, onDeleted: () => void): () => void {
  const { t } = useTranslation();
  const { deleteRecord } = useRecordActions('diaryEntries');

  async function deleteEntry(): Promise<void> {
    await deleteRecord(entryId);
    showToast({ tone: 'success', title: t('diary.deleted') });
    onDeleted();
  }

  return useConfirmedAction(deleteEntry, {
    title: t('diary.deleteDialog.title'),
    message: t('diary.deleteDialog.message'),
    confirmLabel: t('diary.deleteDialog.confirm'),
    isDestructive: true,
  });
}
