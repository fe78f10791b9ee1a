import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/IconTile';
import { ListGroup } from '@/components/ListGroup';
import { ListItem } from '@/components/ListItem';

import type { HistoryKeyPrefix } from './historyKeyPrefix';

interface EmptyHistoryListProps {
  keyPrefix: HistoryKeyPrefix;
  period: 'history' | 'month' | 'day';
}

export function EmptyHistoryList({ keyPrefix, period }: EmptyHistoryListProps): ReactElement {
  const { t } = useTranslation();

  return (
    <ListGroup>
      <ListItem
        title={t(`${keyPrefix}.empty.${period}.title`)}
        subtitle={t(`${keyPrefix}.empty.${period}.message`)}
        leading={<IconTile icon="calendar-blank-outline" tone="neutral" />}
      />
    </ListGroup>
  );
}
