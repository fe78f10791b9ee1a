import type { Exercise } from '@varco/domain/training/exercise';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/ActionButton';
import { useArchiveToggle } from '@/hooks/exercises/useArchiveToggle';

interface ArchiveButtonProps {
  exercise: Exercise;
}

export function ArchiveButton({ exercise }: ArchiveButtonProps): ReactElement {
  const { t } = useTranslation();
  const { runAction, isPending } = useArchiveToggle(exercise);
  const { isArchived } = exercise;

  return (
    <ActionButton
      variant={isArchived ? 'secondary' : 'danger'}
      icon={isArchived ? 'archive-arrow-up-outline' : 'archive-arrow-down-outline'}
      label={t(isArchived ? 'exercises.restore.action' : 'exercises.archive.action')}
      isLoading={isPending}
      onPress={runAction}
    />
  );
}
