import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { SurfaceCard } from '@/components/SurfaceCard';

import type { DevPhone } from '../phone/devPhone';
import { getReaderRssi } from '../phone/SimulatedBluetooth';
import { OptionGroup } from './OptionGroup';
import { RSSI_OPTIONS } from './panelOptions';
import { SettingControl } from './SettingControl';

interface ReaderControlsProps {
  phone: DevPhone;
}

export function ReaderControls({ phone }: ReaderControlsProps): ReactElement {
  const readers = useStore(phone.readersStore);
  const settings = useStore(phone.settingsStore);

  function handleChange(bleName: string, rssi: number | null): void {
    void phone.updateSettings({ rssiByBleName: { ...settings.rssiByBleName, [bleName]: rssi } });
  }

  return (
    <SurfaceCard>
      {readers.map((reader) => (
        <OptionGroup
          key={reader.bleName}
          label={`${reader.label} (dBm)`}
          options={RSSI_OPTIONS}
          value={getReaderRssi(reader, settings)}
          onChange={(rssi) => handleChange(reader.bleName, rssi)}
        />
      ))}
      <SettingControl phone={phone} name="sendFailure" />
    </SurfaceCard>
  );
}
