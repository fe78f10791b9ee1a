import type { Device } from '@varco/domain/access/device';
import type { ReactElement } from 'react';

import { PasswordPromptSheet } from '@/app/screens/shared/PasswordPromptSheet';
import { ActionItem } from '@/components/ActionItem';
import { useOwnDeviceDeactivation } from '@/hooks/devices/useOwnDeviceDeactivation';

interface DisableDeviceItemProps {
  device: Device;
}

export function DisableDeviceItem({ device }: DisableDeviceItemProps): ReactElement {
  const { label, passwordPrompt, isPending, runAction } = useOwnDeviceDeactivation(device);

  return (
    <>
      <ActionItem
        title={label}
        icon="cellphone-remove"
        tone="danger"
        titleColor="danger"
        isLoading={isPending}
        onPress={runAction}
      />
      <PasswordPromptSheet {...passwordPrompt} />
    </>
  );
}
