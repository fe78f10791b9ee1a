import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyView } from '@/components/EmptyView';
import { SurfaceCard } from '@/components/SurfaceCard';

export function SuspensionNotice(): ReactElement {
  const { t } = useTranslation();

  return (
    <SurfaceCard isPadded={false}>
      <EmptyView
        icon="pause-circle-outline"
        tone="warning"
        title={t('badge.availability.memberSuspended.title')}
        message={t('badge.availability.memberSuspended.message')}
      />
    </SurfaceCard>
  );
}
