import type { Device } from '@varco/domain/access/device';
import { useTranslation } from 'react-i18next';

import { getDeviceName } from '../devices/getDeviceName';
import { type CallableAction, useCallableAction } from '../useCallableAction';

/** Asks for confirmation only when there is an `activeDevice`, which the activation disables. */
export function useDeviceActivation(
  device: Device,
  activeDevice: Device | undefined,
): CallableAction {
  const { t } = useTranslation();

  return useCallableAction('activateDevice', {
    input: { deviceId: device.id },
    confirmation: activeDevice && {
      title: t('members.devices.activateTitle', { device: getDeviceName(t, device) }),
      message: t('members.devices.activateMessage', {
        replacedDevice: getDeviceName(t, activeDevice),
      }),
      confirmLabel: t('members.devices.activateConfirm'),
    },
    successTitle: t('members.devices.activated'),
  });
}
