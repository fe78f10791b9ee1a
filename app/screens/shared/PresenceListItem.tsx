import type { Presence, PresenceMethod } from '@varco/domain/access/presence';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { IconName } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { ListItem } from '@/components/ListItem';
import { StatusChip, type StatusChipProps } from '@/components/StatusChip';
import { useFormatter } from '@/hooks/useFormatter';
import { useSession } from '@/hooks/useSession';
import type { SyncStatus } from '@/store/records/collectionState';

const METHOD_ICONS: Record<PresenceMethod, IconName> = {
  tap: 'gesture-tap',
  voice: 'microphone',
  headset: 'headset',
};

const STATUS_CHIPS = {
  denied: { tone: 'danger' },
  pending: { tone: 'info', icon: 'cloud-upload-outline' },
  refused: { tone: 'warning' },
} satisfies Record<string, Omit<StatusChipProps, 'label'>>;

interface PresenceListItemProps {
  presence: Presence;
  syncStatus?: SyncStatus;
}

export function PresenceListItem({
  presence,
  syncStatus = 'synced',
}: PresenceListItemProps): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeDateTime } = useFormatter();
  const reader = useSession().readers.find(({ id }) => id === presence.readerId);
  const isDenied = presence.result === 'denied';
  const status = isDenied ? 'denied' : syncStatus;

  return (
    <ListItem
      title={reader?.label ?? t('visits.deletedReader')}
      titleColor={reader ? 'textPrimary' : 'textSecondary'}
      subtitle={formatRelativeDateTime(presence.at)}
      leading={
        <IconTile icon={METHOD_ICONS[presence.method]} tone={isDenied ? 'danger' : 'success'} />
      }
      footer={
        status !== 'synced' && (
          <StatusChip label={t(`visits.status.${status}`)} {...STATUS_CHIPS[status]} />
        )
      }
    />
  );
}
