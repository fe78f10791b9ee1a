import type { Device, DeviceState } from '@varco/domain/access/device';
import type { Member } from '@varco/domain/accounts/member';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/ActionButton';
import type { IconName } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { ListItem } from '@/components/ListItem';
import { StatusChip } from '@/components/StatusChip';
import { getDeviceName } from '@/hooks/members/getDeviceName';
import { useDeviceDeactivation } from '@/hooks/members/useDeviceDeactivation';
import { useFormatter } from '@/hooks/useFormatter';
import { spacingScale, type Tone } from '@/theme';

import { PendingDeviceActions } from './PendingDeviceActions';

const APPEARANCE_BY_STATE: Record<DeviceState, { icon: IconName; tone: Tone }> = {
  pending: { icon: 'cellphone-key', tone: 'warning' },
  active: { icon: 'cellphone', tone: 'success' },
  disabled: { icon: 'cellphone-off', tone: 'neutral' },
};

interface DeviceListItemProps {
  device: Device;
  activeDevice: Device | undefined;
  member: Member;
}

export function DeviceListItem({
  device,
  activeDevice,
  member,
}: DeviceListItemProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const deactivation = useDeviceDeactivation(device, member);
  const { state } = device;
  const { icon, tone } = APPEARANCE_BY_STATE[state];
  const deviceName = getDeviceName(t, device);
  const stateChangedAt = device.disabledAt ?? device.activatedAt ?? device.createdAt;
  const disableButton = {
    accessibilityLabel: t('members.devices.disableLabel', { device: deviceName }),
    isLoading: deactivation.isPending,
    onPress: deactivation.runAction,
  };

  return (
    <View style={styles.item}>
      <ListItem
        isPadded={false}
        title={deviceName}
        subtitle={t(`members.devices.stateSince.${state}`, { date: formatDate(stateChangedAt) })}
        leading={<IconTile icon={icon} tone={tone} />}
        trailing={<StatusChip label={t(`members.devices.state.${state}`)} tone={tone} />}
      />
      {state === 'pending' && (
        <PendingDeviceActions
          device={device}
          activeDevice={activeDevice}
          member={member}
          disableButton={disableButton}
        />
      )}
      {state === 'active' && (
        <ActionButton
          variant="danger"
          size="compact"
          label={t('members.devices.disable')}
          {...disableButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  item: { gap: spacingScale.md, padding: spacingScale.lg },
});
