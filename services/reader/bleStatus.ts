import { Linking, Platform } from 'react-native';
import { BleErrorCode, State, type BleError } from 'react-native-ble-plx';

import type { BluetoothStatus } from './ReaderTransport';

const STATUS_BY_ADAPTER_STATE: Partial<Record<State, BluetoothStatus>> = {
  [State.PoweredOn]: 'ready',
  [State.PoweredOff]: 'poweredOff',
  [State.Unauthorized]: 'permissionDenied',
  [State.Unsupported]: 'unsupported',
};

const STATUS_BY_ERROR_CODE: Partial<Record<BleErrorCode, BluetoothStatus>> = {
  [BleErrorCode.BluetoothPoweredOff]: 'poweredOff',
  [BleErrorCode.BluetoothUnauthorized]: 'permissionDenied',
  [BleErrorCode.BluetoothUnsupported]: 'unsupported',
  [BleErrorCode.LocationServicesDisabled]: 'locationDisabled',
};

const ANDROID_INTENT_BY_STATUS: Partial<Record<BluetoothStatus, string>> = {
  poweredOff: 'android.settings.BLUETOOTH_SETTINGS',
  locationDisabled: 'android.settings.LOCATION_SOURCE_SETTINGS',
};

/** Returns null for the transient states `Unknown` and `Resetting`, which another state follows. */
export function getAdapterStatus(state: State): BluetoothStatus | null {
  return STATUS_BY_ADAPTER_STATE[state] ?? null;
}

/** Returns null for an error that the user cannot resolve. */
export function getScanErrorStatus(error: BleError): BluetoothStatus | null {
  return STATUS_BY_ERROR_CODE[error.errorCode] ?? null;
}

/** iOS offers a public link to the app's own settings page only. */
export function openSettings(status: BluetoothStatus): Promise<void> {
  const intent = ANDROID_INTENT_BY_STATUS[status];
  return Platform.OS === 'android' && intent ? Linking.sendIntent(intent) : Linking.openSettings();
}
