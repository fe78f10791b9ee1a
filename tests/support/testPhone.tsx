import './acceptanceEnvironment';

import { randomUUID } from 'node:crypto';

import { render, type RenderResult } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { signInAccount } from '@/api/auth';
import type { FirebaseClients } from '@/api/firebaseClients';
import { App } from '@/App';
import { getEmulatorHosts } from '@/dev/emulators';
import { FakeFileExporter } from '@/dev/fakes/FakeFileExporter';
import { FakeHeadsetTrigger } from '@/dev/fakes/FakeHeadsetTrigger';
import { FakeLinkSource } from '@/dev/fakes/FakeLinkSource';
import { FakeNetworkMonitor } from '@/dev/fakes/FakeNetworkMonitor';
import { FakePhotoPicker } from '@/dev/fakes/FakePhotoPicker';
import { FakeReader, type FakeReaderOptions } from '@/dev/fakes/FakeReader';
import { FakeReaderTransport } from '@/dev/fakes/FakeReaderTransport';
import { FakeSecureStorage } from '@/dev/fakes/FakeSecureStorage';
import { FakeSpeechRecognizer } from '@/dev/fakes/FakeSpeechRecognizer';
import { FakeSpeechSynthesizer } from '@/dev/fakes/FakeSpeechSynthesizer';
import { MemoryKeyValueStorage } from '@/dev/fakes/MemoryKeyValueStorage';
import type { AccountFixture } from '@/dev/fixtures/accountFixture';
import type { MemberFixture } from '@/dev/fixtures/memberFixture';
import type { ReaderFixture } from '@/dev/fixtures/readerFixture';
import { startNetworkProxy, type NetworkMode, type NetworkProxy } from '@/dev/networkProxy';
import type { BluetoothStatus } from '@/services/reader/ReaderTransport';
import { writeCredential } from '@/store/credentialStorage';
import type { AppServices } from '@/sync/AppServices';

import { registerCleanup } from './cleanup';
import { startGrpcProxy, type GrpcProxy } from './grpcProxy';
import { setClientConnected } from './listenerLock';
import { createEmulatorClients, deleteClients } from './testClients';

export interface TestPhoneOptions {
  /** The account that is signed in. A member's credential is put in secure storage too. */
  account?: AccountFixture | MemberFixture;
  /** The readers in range. Each starts with the current access list. */
  readers?: { reader: ReaderFixture; rssi: number }[];
  bluetoothStatus?: BluetoothStatus;
  languageTag?: string;
}

/** Everything that is lost when the app is killed. */
interface AppProcess {
  view: RenderResult;
  firebase: FirebaseClients;
  networkProxy: NetworkProxy;
  grpcProxy: GrpcProxy;
}

/** A phone with fake hardware, whose storage outlives the app, connected to the emulators. */
export class TestPhone {
  readonly keyValueStorage = new MemoryKeyValueStorage();
  readonly secureStorage = new FakeSecureStorage();
  readonly readerTransport = new FakeReaderTransport();
  readonly speechRecognizer = new FakeSpeechRecognizer();
  readonly speechSynthesizer = new FakeSpeechSynthesizer();
  readonly headsetTrigger = new FakeHeadsetTrigger();
  readonly linkSource = new FakeLinkSource();
  readonly photoPicker = new FakePhotoPicker();
  readonly fileExporter = new FakeFileExporter();

  private readonly firebaseAppName = randomUUID();
  private readonly networkMonitor = new FakeNetworkMonitor();
  private readonly readers: FakeReader[] = [];
  private networkMode: NetworkMode = 'forward';
  private appProcess: AppProcess | null = null;

  constructor(private readonly languageTag: string) {}

  /** Renders the app. `screen` and `userEvent` then act on this phone, until another launches. */
  async launchApp() {
    const hosts = getEmulatorHosts();
    const grpcProxy = await startGrpcProxy(hosts.firestore);
    const networkProxy = await startNetworkProxy({ ...hosts, firestore: grpcProxy.host });
    networkProxy.setMode(this.networkMode);
    const firebase = createEmulatorClients(
      this.firebaseAppName,
      this.keyValueStorage,
      networkProxy.hosts,
    );
    setClientConnected(firebase.firestore, this.networkMode === 'forward');
    const services: AppServices = {
      firebase,
      deviceInfo: {
        platform: Platform.OS,
        modelName: 'Test phone',
        languageTags: [this.languageTag],
      },
      keyValueStorage: this.keyValueStorage,
      secureStorage: this.secureStorage,
      networkMonitor: this.networkMonitor,
      readerTransport: this.readerTransport,
      speechRecognizer: this.speechRecognizer,
      speechSynthesizer: this.speechSynthesizer,
      headsetTrigger: this.headsetTrigger,
      linkSource: this.linkSource,
      photoPicker: this.photoPicker,
      fileExporter: this.fileExporter,
    };
    const view = render(<App services={services} />);
    this.appProcess = { view, firebase, networkProxy, grpcProxy };
    return view;
  }

  /** Kills the app, together with its requests in flight. */
  async closeApp() {
    if (!this.appProcess) return;
    const { view, firebase, networkProxy, grpcProxy } = this.appProcess;
    this.appProcess = null;
    view.unmount();
    setClientConnected(firebase.firestore, false);
    await Promise.all([deleteClients(firebase), networkProxy.stopProxy()]);
    grpcProxy.stopProxy();
  }

  async restartApp() {
    await this.closeApp();
    return this.launchApp();
  }

  /** `refuse` is airplane mode. In `hang` the phone reports a connection that never answers. */
  setNetworkMode(mode: NetworkMode) {
    this.setProxyMode(mode);
    this.networkMonitor.setConnected(mode !== 'refuse');
  }

  /** An unreachable backend resets every connection, while the phone still reports a network. */
  setBackendReachable(isReachable: boolean) {
    this.setProxyMode(isReachable ? 'forward' : 'refuse');
  }

  /** Makes every reader poll the server once. Readers do not poll by themselves in tests. */
  async refreshAccessLists() {
    await Promise.all(this.readers.map((reader) => reader.refreshAccessList()));
  }

  addReader(options: FakeReaderOptions, rssi: number) {
    const reader = new FakeReader(options);
    this.readers.push(reader);
    this.readerTransport.addReader(reader, rssi);
  }

  /** Stores an Auth sign-in, from which the next launch downloads the session. */
  async storeSignIn(account: AccountFixture | MemberFixture) {
    if ('credential' in account) {
      await writeCredential(this.secureStorage, account.userId, account.credential);
    }
    const firebase = createEmulatorClients(this.firebaseAppName, this.keyValueStorage);
    await signInAccount(firebase, account);
    await deleteClients(firebase);
  }

  private setProxyMode(mode: NetworkMode) {
    this.networkMode = mode;
    if (!this.appProcess) return;
    this.appProcess.networkProxy.setMode(mode);
    setClientConnected(this.appProcess.firebase.firestore, mode === 'forward');
  }
}

/** Creates a phone on which the app is installed but not running. It closes after the test. */
export async function createTestPhone(options: TestPhoneOptions = {}) {
  const { account, readers = [], bluetoothStatus = 'ready', languageTag = 'en-GB' } = options;
  const phone = new TestPhone(languageTag);
  registerCleanup(() => phone.closeApp());

  phone.readerTransport.setStatus(bluetoothStatus);
  readers.forEach(({ reader, rssi }) => phone.addReader(reader, rssi));
  await phone.refreshAccessLists();
  if (account) await phone.storeSignIn(account);
  return phone;
}
