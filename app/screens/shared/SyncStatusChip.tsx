import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusChip, type StatusChipProps } from '@/components/StatusChip';
import type { SyncStatus } from '@/store/records/collectionState';

const STATUS_CHIPS = {
  pending: { tone: 'info', icon: 'cloud-upload-outline' },
  refused: { tone: 'warning', icon: 'alert-circle-outline' },
} satisfies Record<string, Omit<StatusChipProps, 'label'>>;

interface SyncStatusChipProps {
  syncStatus: SyncStatus;
}

/** Marks a diary entry or measurement that the server does not hold. */
export function SyncStatusChip({ syncStatus }: SyncStatusChipProps): ReactElement | null {
  const { t } = useTranslation();
  if (syncStatus === 'synced') return null;

  return <StatusChip label={t(`common.syncStatus.${syncStatus}`)} {...STATUS_CHIPS[syncStatus]} />;
}
