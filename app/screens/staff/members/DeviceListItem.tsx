import type { Device } from '@varco/domain/access/device';
import type { Member } from '@varco/domain/accounts/member';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DeviceStatusItem } from '@/app/screens/shared/DeviceStatusItem';
import { ActionButton } from '@/components/ActionButton';
import { getDeviceName } from '@/hooks/devices/getDeviceName';
import { useDeviceDeactivation } from '@/hooks/members/useDeviceDeactivation';
import { spacingScale } from '@/theme';

import { PendingDeviceActions } from './PendingDeviceActions';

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
  const deactivation = useDeviceDeactivation(device, member);
  const { state } = device;
  const deviceName = getDeviceName(t, device);
  const disableButton = {
    accessibilityLabel: t('members.devices.disableLabel', { device: deviceName }),
    isLoading: deactivation.isPending,
    onPress: deactivation.runAction,
  };

  return (
    <View style={styles.item}>
      <DeviceStatusItem device={device} isPadded={false} />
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
