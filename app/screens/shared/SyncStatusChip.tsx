import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusChip, type StatusChipProps } from '@/components/StatusChip';
import type { RecordEntry } from '@/store/records/collectionState';

const STATUS_CHIPS = {
  pending: { tone: 'info', icon: 'cloud-upload-outline' },
  refused: { tone: 'warning', icon: 'alert-circle-outline' },
} satisfies Record<string, Omit<StatusChipProps, 'label'>>;

interface SyncStatusChipProps extends Pick<StatusChipProps, 'style'> {
  entry: Pick<RecordEntry<unknown>, 'syncStatus'>;
}

/** Marks a diary entry or measurement that the server does not hold. */
export function SyncStatusChip({ entry, style }: SyncStatusChipProps): ReactElement | null {
  const { t } = useTranslation();
  const { syncStatus } = entry;
  if (syncStatus === 'synced') return null;

  return (
    <StatusChip
      label={t(`common.syncStatus.${syncStatus}`)}
      style={style}
      {...STATUS_CHIPS[syncStatus]}
    />
  );
}
