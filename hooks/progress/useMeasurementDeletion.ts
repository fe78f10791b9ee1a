import type { Measurement } from '@varco/domain/progress/measurement';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/showToast';

import { useRecordActions } from '../records/useRecordActions';
import { useConfirmedAction } from '../useConfirmedAction';
import { useProgressFormatter } from './useProgressFormatter';

/** Returns a function that asks for confirmation and then deletes `measurement`. */
export function useMeasurementDeletion(
  measurement: Measurement,
  onDeleted: () => void,
): () => void {
  const { t } = useTranslation();
  const { formatDate, formatMetricValue } = useProgressFormatter();
  const { deleteRecord } = useRecordActions('measurements');

  async function deleteMeasurement(): Promise<void> {
    await deleteRecord(measurement.id);
    onDeleted();
    showToast({ tone: 'success', title: t('progress.deletion.deleted') });
  }

  return useConfirmedAction(deleteMeasurement, {
    title: t('progress.deletion.title'),
    message: t('progress.deletion.message', {
      date: formatDate(measurement.date),
      weight: formatMetricValue('weightKg', measurement.weightKg),
    }),
    confirmLabel: t('progress.deletion.confirm'),
    isDestructive: true,
  });
}
