import type { StoreApi } from 'zustand';

import { signInAccount } from '@/api/auth';
import { getDeviceInfo } from '@/services/deviceInfo';
import { createExpoHeadsetTrigger } from '@/services/headset/expoHeadsetTrigger';
import { createExpoSpeechSynthesizer } from '@/services/headset/expoSpeechSynthesizer';
import { createSystemLinkSource } from '@/services/links/systemLinkSource';
import { createBleReaderTransport } from '@/services/reader/bleReaderTransport';
import { createExpoSpeechRecognizer } from '@/services/speech/expoSpeechRecognizer';
import type { AppServices } from '@/sync/AppServices';

import type { EmulatorHosts } from '../emulators';
import { FakeHeadsetTrigger } from '../fakes/FakeHeadsetTrigger';
import { FakeLinkSource } from '../fakes/FakeLinkSource';
import { FakeNetworkMonitor } from '../fakes/FakeNetworkMonitor';
import { FakeSpeechRecognizer } from '../fakes/FakeSpeechRecognizer';
import { FakeSpeechSynthesizer } from '../fakes/FakeSpeechSynthesizer';
import { TEST_PASSWORD } from '../seed/testLogins';
import type { SimulatedReader } from '../server/devServerSchemas';
import { fetchEnvironment, setProxyMode } from './devServerClient';
import { loadSettingsStore, type DevSettings } from './devSettings';
import { createEmulatorClients } from './emulatorClients';
import { createFileServices } from './fileServices';
import type { LaunchOptions } from './launchOptions';
import { openPhoneStorage } from './phoneStorage';
import { SimulatedBluetooth } from './SimulatedBluetooth';

const SPOKEN_WORD_INTERVAL_MS = 350;

const READER_SYNC_INTERVAL_MS = 3000;

/** One simulated phone: the services that `App` receives, and the controls of the dev panel. */
export interface DevPhone {
  readersStore: StoreApi<SimulatedReader[]>;
  settingsStore: StoreApi<DevSettings>;
  speechRecognizer: FakeSpeechRecognizer;
  speechSynthesizer: FakeSpeechSynthesizer;
  headsetTrigger: FakeHeadsetTrigger;
  linkSource: FakeLinkSource;
  createServices: (
    settings: Pick<DevSettings, 'language' | 'hasRealBluetooth' | 'hasRealAudio'>,
  ) => AppServices;
  updateSettings: (changes: Partial<DevSettings>) => Promise<void>;
  switchAccount: (email: string, password?: string) => Promise<void>;
  refreshAccessLists: () => Promise<void>;
}

function createHeadsetAdapters(): Pick<
  AppServices,
  'speechSynthesizer' | 'headsetTrigger' | 'linkSource'
> {
  return {
    speechSynthesizer: createExpoSpeechSynthesizer(),
    headsetTrigger: createExpoHeadsetTrigger(),
    linkSource: createSystemLinkSource(),
  };
}

export async function createDevPhone({
  phoneName,
  hasSeededCredentials,
}: LaunchOptions): Promise<DevPhone> {
  const environment = await fetchEnvironment();
  const credentials = hasSeededCredentials ? environment.credentials : [];
  const { devStorage, ...storage } = await openPhoneStorage(phoneName, {
    ...environment,
    credentials,
  });
  const settingsStore = await loadSettingsStore(devStorage);
  const networkMonitor = new FakeNetworkMonitor();
  const bluetooth = new SimulatedBluetooth(environment.readers);
  bluetooth.transport.onStatusChange = (bluetoothStatus) =>
    settingsStore.setState({ bluetoothStatus });
  const headsetFakes = {
    speechSynthesizer: new FakeSpeechSynthesizer(),
    headsetTrigger: new FakeHeadsetTrigger(),
    linkSource: new FakeLinkSource(),
  };
  const speechRecognizer = new FakeSpeechRecognizer();
  speechRecognizer.wordIntervalMs = SPOKEN_WORD_INTERVAL_MS;
  speechRecognizer.onPermissionChange = (microphonePermission) =>
    settingsStore.setState({ microphonePermission });

  /** Returns the addresses of the phone's proxy. */
  async function applySettings(): Promise<EmulatorHosts> {
    const settings = settingsStore.getState();
    bluetooth.applySettings(settings);
    speechRecognizer.permission = settings.microphonePermission;
    speechRecognizer.permissionAnswer = settings.permissionAnswer;
    speechRecognizer.failure = settings.recognitionFailure;
    // The proxy changes first, because the app sends requests as soon as it sees a connection.
    const proxyHosts = await setProxyMode({ phoneName, mode: settings.networkMode });
    networkMonitor.setConnected(settings.networkMode !== 'refuse');
    return proxyHosts;
  }

  async function syncReaders(): Promise<void> {
    const { readers } = await fetchEnvironment();
    bluetooth.updateReaders(readers, settingsStore.getState());
  }

  const firebase = createEmulatorClients(phoneName, await applySettings());
  await bluetooth.refreshAccessLists();
  // The next interval retries a failed request.
  setInterval(() => void Promise.allSettled([syncReaders()]), READER_SYNC_INTERVAL_MS);

  return {
    readersStore: bluetooth.readersStore,
    settingsStore,
    ...headsetFakes,
    speechRecognizer,
    createServices: ({ language, hasRealBluetooth, hasRealAudio }) => ({
      ...storage,
      ...createFileServices(),
      ...(hasRealAudio ? createHeadsetAdapters() : headsetFakes),
      firebase,
      networkMonitor,
      speechRecognizer: hasRealAudio
        ? createExpoSpeechRecognizer(networkMonitor)
        : speechRecognizer,
      deviceInfo: { ...getDeviceInfo(), ...(language && { languageTags: [language] }) },
      readerTransport: hasRealBluetooth
        ? createBleReaderTransport(storage.keyValueStorage)
        : bluetooth.transport,
    }),
    async updateSettings(changes) {
      settingsStore.setState(changes);
      await applySettings();
    },
    switchAccount: (email, password = TEST_PASSWORD) =>
      signInAccount(firebase, { email, password }),
    refreshAccessLists: () => bluetooth.refreshAccessLists(),
  };
}
