import type { SetCounts } from '@varco/domain/training/draft';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/components/ConfirmDialog';
import type { UntickedSetsAnswer } from '@/hooks/workout/useDraftSave';

interface UntickedSetsDialogProps extends SetCounts {
  onAnswer: (answer: UntickedSetsAnswer) => void;
}

export function UntickedSetsDialog({
  doneSetCount,
  setCount,
  onAnswer,
}: UntickedSetsDialogProps): ReactElement {
  const { t } = useTranslation();
  const count = setCount - doneSetCount;
  const canDrop = doneSetCount > 0;
  const dropAction = {
    label: t('workout.untickedDialog.drop', { count }),
    onPress: () => onAnswer('drop'),
  };

  return (
    <ConfirmDialog
      title={t('workout.untickedDialog.title', { count })}
      message={t(`workout.untickedDialog.${canDrop ? 'message' : 'noneTickedMessage'}`)}
      confirmLabel={t('workout.untickedDialog.count', { count })}
      alternative={canDrop ? dropAction : undefined}
      onAnswer={(isConfirmed) => onAnswer(isConfirmed ? 'count' : 'cancel')}
    />
  );
}
