import type { Language } from '@varco/domain/accounts/centre';
import { createStore, type StoreApi } from 'zustand';

import type { BluetoothStatus, TransportFailure } from '@/services/reader/ReaderTransport';
import type { MicrophonePermission, RecognitionFailure } from '@/services/speech/SpeechRecognizer';
import type { KeyValueStorage } from '@/services/storage/KeyValueStorage';

import type { FakeReaderTransport } from '../fakes/FakeReaderTransport';
import type { NetworkMode } from '../networkProxy';

const STORAGE_KEY = 'devSettings';

export interface DevSettings {
  networkMode: NetworkMode;
  /** Null follows the device. */
  language: Language | null;
  hasRealBluetooth: boolean;
  hasRealAudio: boolean;
  bluetoothStatus: BluetoothStatus;
  permissionAnswer: FakeReaderTransport['permissionAnswer'];
  sendFailure: TransportFailure | null;
  jitterDbm: number;
  microphonePermission: MicrophonePermission;
  recognitionFailure: RecognitionFailure | null;
  /** Overrides the readers' default RSSI. Null is out of range. */
  rssiByBleName: Record<string, number | null>;
}

const DEFAULT_SETTINGS: DevSettings = {
  networkMode: 'forward',
  language: null,
  hasRealBluetooth: false,
  hasRealAudio: false,
  bluetoothStatus: 'ready',
  permissionAnswer: 'granted',
  sendFailure: null,
  jitterDbm: 2,
  microphonePermission: 'granted',
  recognitionFailure: null,
  rssiByBleName: {},
};

/** The settings outlive a reload, so that a cold start can be tried in every state. */
export async function loadSettingsStore(storage: KeyValueStorage): Promise<StoreApi<DevSettings>> {
  const storedText = (await storage.getItem(STORAGE_KEY)) ?? '{}';
  const storedSettings = JSON.parse(storedText) as Partial<DevSettings>;
  const store = createStore<DevSettings>(() => ({ ...DEFAULT_SETTINGS, ...storedSettings }));
  store.subscribe((settings) => void storage.setItem(STORAGE_KEY, JSON.stringify(settings)));
  return store;
}
