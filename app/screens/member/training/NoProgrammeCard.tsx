import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyView } from '@/components/EmptyView';
import { SurfaceCard } from '@/components/SurfaceCard';

interface NoProgrammeCardProps {
  /** With a draft, resuming it is the screen's primary action. */
  hasDraft: boolean;
  onStartFreeWorkout: () => void;
}

export function NoProgrammeCard({
  hasDraft,
  onStartFreeWorkout,
}: NoProgrammeCardProps): ReactElement {
  const { t } = useTranslation();

  return (
    <SurfaceCard isPadded={false}>
      <EmptyView
        icon="clipboard-text-outline"
        title={t('training.noProgramme.title')}
        message={t('training.noProgramme.message')}
        action={{
          variant: hasDraft ? 'secondary' : 'primary',
          icon: 'plus',
          label: t('training.startFreeWorkout'),
          onPress: onStartFreeWorkout,
        }}
      />
    </SurfaceCard>
  );
}
