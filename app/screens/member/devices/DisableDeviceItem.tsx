import type { Device } from '@varco/domain/access/device';
import type { ReactElement } from 'react';

import { PasswordPromptSheet } from '@/app/screens/shared/PasswordPromptSheet';
import { useOwnDeviceDeactivation } from '@/hooks/devices/useOwnDeviceDeactivation';

import { DeviceActionItem } from './DeviceActionItem';

interface DisableDeviceItemProps {
  device: Device;
}

export function DisableDeviceItem({ device }: DisableDeviceItemProps): ReactElement {
  const { label, passwordPrompt, ...action } = useOwnDeviceDeactivation(device);

  return (
    <>
      <DeviceActionItem title={label} icon="cellphone-remove" tone="danger" action={action} />
      <PasswordPromptSheet {...passwordPrompt} />
    </>
  );
}
