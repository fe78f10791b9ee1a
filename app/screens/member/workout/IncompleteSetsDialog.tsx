import type { SetCounts } from '@varco/domain/training/draft';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/components/ConfirmDialog';
import type { IncompleteSetsAnswer } from '@/hooks/workout/useDraftSave';

interface IncompleteSetsDialogProps extends SetCounts {
  onAnswer: (answer: IncompleteSetsAnswer) => void;
}

export function IncompleteSetsDialog({
  doneSetCount,
  setCount,
  onAnswer,
}: IncompleteSetsDialogProps): ReactElement {
  const { t } = useTranslation();
  const count = setCount - doneSetCount;
  const canDrop = doneSetCount > 0;
  const dropAction = {
    label: t('workout.incompleteSetsDialog.drop', { count }),
    onPress: () => onAnswer('drop'),
  };

  return (
    <ConfirmDialog
      title={t('workout.incompleteSetsDialog.title', { count })}
      message={t(`workout.incompleteSetsDialog.${canDrop ? 'message' : 'noneDoneMessage'}`)}
      confirmLabel={t('workout.incompleteSetsDialog.count', { count })}
      alternative={canDrop ? dropAction : undefined}
      onAnswer={(isConfirmed) => onAnswer(isConfirmed ? 'count' : 'cancel')}
    />
  );
}
