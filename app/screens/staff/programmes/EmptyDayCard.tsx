import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/IconTile';
import { ListItem } from '@/components/ListItem';
import { SurfaceCard } from '@/components/SurfaceCard';

export function EmptyDayCard(): ReactElement {
  const { t } = useTranslation();

  return (
    <SurfaceCard>
      <ListItem
        title={t('programmes.day.emptyTitle')}
        subtitle={t('programmes.day.emptyMessage')}
        leading={<IconTile icon="dumbbell" />}
        isPadded={false}
      />
    </SurfaceCard>
  );
}
