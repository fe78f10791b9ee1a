import type { Device } from '@varco/domain/access/device';
import type { Member } from '@varco/domain/accounts/member';
import { useTranslation } from 'react-i18next';

import { getDeviceName } from '../devices/getDeviceName';
import { type CallableAction, useCallableAction } from '../useCallableAction';

export function useDeviceDeactivation(device: Device, member: Member): CallableAction {
  const { t } = useTranslation();

  return useCallableAction('disableDevice', {
    input: { deviceId: device.id },
    confirmation: {
      title: t('members.devices.disableTitle', { device: getDeviceName(t, device) }),
      message: t('members.devices.disableMessage', { name: member.name }),
      confirmLabel: t('members.devices.disableConfirm'),
      isDestructive: true,
    },
    successTitle: t('members.devices.disabled'),
  });
}
