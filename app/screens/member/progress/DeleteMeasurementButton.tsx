import type { Measurement } from '@varco/domain/progress/measurement';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/ActionButton';
import { useMeasurementDeletion } from '@/hooks/progress/useMeasurementDeletion';

interface DeleteMeasurementButtonProps {
  measurement: Measurement;
  onDeleted: () => void;
}

/** A child of the sheet, so that its dialog is presented over the sheet. */
export function DeleteMeasurementButton({
  measurement,
  onDeleted,
}: DeleteMeasurementButtonProps): ReactElement {
  const { t } = useTranslation();
  const requestDeletion = useMeasurementDeletion(measurement, onDeleted);

  return (
    <ActionButton
      variant="danger"
      icon="trash-can-outline"
      label={t('progress.deletion.action')}
      onPress={requestDeletion}
    />
  );
}
