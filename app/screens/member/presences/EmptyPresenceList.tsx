import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/IconTile';
import { ListGroup } from '@/components/ListGroup';
import { ListItem } from '@/components/ListItem';

interface EmptyPresenceListProps {
  period: 'history' | 'month' | 'day';
}

export function EmptyPresenceList({ period }: EmptyPresenceListProps): ReactElement {
  const { t } = useTranslation();

  return (
    <ListGroup>
      <ListItem
        title={t(`visits.empty.${period}.title`)}
        subtitle={t(`visits.empty.${period}.message`)}
        leading={<IconTile icon="calendar-blank-outline" tone="neutral" />}
      />
    </ListGroup>
  );
}
