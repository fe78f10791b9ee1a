import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import type { DevPhone } from '../phone/devPhone';
import { OptionGroup } from './OptionGroup';
import { SETTING_CONTROLS, type OptionSettingName } from './panelOptions';

interface SettingControlProps<Name> {
  phone: DevPhone;
  name: Name;
}

export function SettingControl<Name extends OptionSettingName>({
  phone,
  name,
}: SettingControlProps<Name>): ReactElement {
  const value = useStore(phone.settingsStore, (settings) => settings[name]);
  const { label, options } = SETTING_CONTROLS[name];
  return (
    <OptionGroup
      label={label}
      options={options}
      value={value}
      onChange={(nextValue) => void phone.updateSettings({ [name]: nextValue })}
    />
  );
}
