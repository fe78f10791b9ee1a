import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { SurfaceCard } from '@/components/SurfaceCard';

import type { DevPhone } from '../phone/devPhone';
import { SettingControl } from './SettingControl';

interface PhoneControlsProps {
  phone: DevPhone;
}

export function PhoneControls({ phone }: PhoneControlsProps): ReactElement {
  return (
    <SurfaceCard>
      <SettingControl phone={phone} name="networkMode" />
      <SettingControl phone={phone} name="language" />
      <SettingControl phone={phone} name="bluetoothStatus" />
      <SettingControl phone={phone} name="permissionAnswer" />
      {Platform.OS !== 'web' && <SettingControl phone={phone} name="hasRealBluetooth" />}
    </SurfaceCard>
  );
}
