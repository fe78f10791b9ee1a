import type { Device, DeviceState } from '@varco/domain/access/device';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { IconName } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { ListItem } from '@/components/ListItem';
import { StatusChip } from '@/components/StatusChip';
import { getDeviceName } from '@/hooks/devices/getDeviceName';
import { useFormatter } from '@/hooks/useFormatter';
import type { Tone } from '@/theme';

const APPEARANCE_BY_STATE: Record<DeviceState, { icon: IconName; tone: Tone }> = {
  pending: { icon: 'cellphone-key', tone: 'warning' },
  active: { icon: 'cellphone', tone: 'success' },
  disabled: { icon: 'cellphone-off', tone: 'neutral' },
};

interface DeviceStatusItemProps {
  device: Device;
  isPadded?: boolean;
}

export function DeviceStatusItem({ device, isPadded }: DeviceStatusItemProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { state } = device;
  const { icon, tone } = APPEARANCE_BY_STATE[state];
  const stateChangedAt = device.disabledAt ?? device.activatedAt ?? device.createdAt;

  return (
    <ListItem
      isPadded={isPadded}
      title={getDeviceName(t, device)}
      subtitle={t(`members.devices.stateSince.${state}`, { date: formatDate(stateChangedAt) })}
      leading={<IconTile icon={icon} tone={tone} />}
      trailing={<StatusChip label={t(`members.devices.state.${state}`)} tone={tone} />}
    />
  );
}
