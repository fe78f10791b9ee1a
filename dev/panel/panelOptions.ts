import type { DevSettings } from '../phone/devSettings';
import type { PanelOption } from './OptionGroup';

export type OptionSettingName = Exclude<keyof DevSettings, 'rssiByBleName' | 'jitterDbm'>;

type SettingControls = {
  [Name in OptionSettingName]: { label: string; options: PanelOption<DevSettings[Name]>[] };
};

const ADAPTER_OPTIONS: PanelOption<boolean>[] = [
  { value: false, label: 'Simulated' },
  { value: true, label: 'Real' },
];

export const SETTING_CONTROLS: SettingControls = {
  networkMode: {
    label: 'Network',
    options: [
      { value: 'forward', label: 'Online' },
      { value: 'refuse', label: 'Offline' },
      { value: 'hang', label: 'Never answers' },
    ],
  },
  language: {
    label: 'Language',
    options: [
      { value: null, label: 'Device' },
      { value: 'en', label: 'English' },
      { value: 'it', label: 'Italiano' },
    ],
  },
  hasRealBluetooth: {
    label: 'Bluetooth adapter',
    options: ADAPTER_OPTIONS,
  },
  hasRealAudio: {
    label: 'Audio adapters',
    options: ADAPTER_OPTIONS,
  },
  bluetoothStatus: {
    label: 'Bluetooth',
    options: [
      { value: 'ready', label: 'On' },
      { value: 'poweredOff', label: 'Off' },
      { value: 'unsupported', label: 'Unsupported' },
      { value: 'locationDisabled', label: 'Location off' },
      { value: 'permissionUndetermined', label: 'Permission not asked' },
      { value: 'permissionDenied', label: 'Permission denied' },
    ],
  },
  permissionAnswer: {
    label: 'Answer to the permission prompt',
    options: [
      { value: 'granted', label: 'Allow' },
      { value: 'denied', label: 'Deny' },
    ],
  },
  microphonePermission: {
    label: 'Microphone permission',
    options: [
      { value: 'granted', label: 'Granted' },
      { value: 'undetermined', label: 'Not asked' },
      { value: 'denied', label: 'Denied' },
    ],
  },
  recognitionFailure: {
    label: 'Speech recognition',
    options: [
      { value: null, label: 'Normal' },
      { value: 'network', label: 'No network' },
      { value: 'unavailable', label: 'Unavailable' },
      { value: 'languageUnsupported', label: 'Language missing' },
      { value: 'interrupted', label: 'Interrupted' },
    ],
  },
  sendFailure: {
    label: 'Reader reply',
    options: [
      { value: null, label: 'Normal' },
      { value: 'timeout', label: 'Timeout' },
      { value: 'invalidReply', label: 'Invalid' },
      { value: 'connectionFailed', label: 'No link' },
    ],
  },
};

export const RSSI_OPTIONS: PanelOption<number | null>[] = [
  ...[-45, -58, -70, -81, -95].map((rssi) => ({ value: rssi, label: `−${-rssi}` })),
  { value: null, label: 'None' },
];
