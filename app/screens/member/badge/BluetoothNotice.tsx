import type { ReactElement } from 'react';

import { EmptyView } from '@/components/EmptyView';
import type { IconName } from '@/components/Icon';
import { SurfaceCard } from '@/components/SurfaceCard';
import { type BlockingStatus, useBluetoothNotice } from '@/hooks/badge/useBluetoothNotice';

const STATUS_ICONS: Record<BlockingStatus, IconName> = {
  permissionUndetermined: 'bluetooth-connect',
  permissionDenied: 'bluetooth-off',
  poweredOff: 'bluetooth-off',
  unsupported: 'bluetooth-off',
  locationDisabled: 'map-marker-off-outline',
};

interface BluetoothNoticeProps {
  status: BlockingStatus;
}

export function BluetoothNotice({ status }: BluetoothNoticeProps): ReactElement {
  const content = useBluetoothNotice(status);

  return (
    <SurfaceCard isPadded={false}>
      <EmptyView icon={STATUS_ICONS[status]} tone="info" {...content} />
    </SurfaceCard>
  );
}
