import { createStore } from 'zustand';

import { FakeReader } from '../fakes/FakeReader';
import { FakeReaderTransport } from '../fakes/FakeReaderTransport';
import type { SimulatedReader } from '../server/devServerSchemas';
import { ACCESS_LIST_URL } from './devServerClient';
import type { DevSettings } from './devSettings';

/** Stands for connecting, writing and waiting for the reply, so that progress states are visible. */
const EXCHANGE_DURATION_MS = 400;

export function getReaderRssi(reader: SimulatedReader, settings: DevSettings): number | null {
  const rssi = settings.rssiByBleName[reader.bleName];
  return rssi === undefined ? reader.defaultRssi : rssi;
}

/** The fake transport of the dev entry, with one `FakeReader` for each reader in Firestore. */
export class SimulatedBluetooth {
  readonly transport = new FakeReaderTransport();
  readonly readersStore = createStore<SimulatedReader[]>(() => []);
  private readonly fakeReaders = new Map<SimulatedReader, FakeReader>();
  private readonly stopPollingByReader = new Map<FakeReader, () => void>();

  constructor(readers: SimulatedReader[]) {
    this.transport.latencyMs = EXCHANGE_DURATION_MS;
    this.replaceReaders(readers);
  }

  /** Applies the additions, edits and deletions that staff have made since the last call. */
  updateReaders(readers: SimulatedReader[], settings: DevSettings): void {
    if (JSON.stringify(readers) === JSON.stringify(this.readersStore.getState())) return;
    this.replaceReaders(readers);
    this.applySettings(settings);
  }

  applySettings(settings: DevSettings): void {
    this.transport.permissionAnswer = settings.permissionAnswer;
    this.transport.sendFailure = settings.sendFailure;
    this.transport.jitterDbm = settings.jitterDbm;
    this.transport.setStatus(settings.bluetoothStatus);

    // Only readers in range poll, which keeps the load on the Functions emulator low.
    this.stopPollingByReader.forEach((stopPolling) => stopPolling());
    this.stopPollingByReader.clear();
    this.fakeReaders.forEach((fakeReader, reader) => {
      const rssi = getReaderRssi(reader, settings);
      this.transport.setRssi(reader.bleName, rssi);
      if (rssi !== null) this.stopPollingByReader.set(fakeReader, fakeReader.startPolling());
    });
  }

  async refreshAccessLists(): Promise<void> {
    const readersInRange = [...this.stopPollingByReader.keys()];
    await Promise.all(readersInRange.map((reader) => reader.refreshAccessList()));
  }

  private replaceReaders(readers: SimulatedReader[]): void {
    this.fakeReaders.forEach(({ bleName }) => this.transport.setRssi(bleName, null));
    this.fakeReaders.clear();
    for (const reader of readers) {
      const fakeReader = new FakeReader({ ...reader, accessListUrl: ACCESS_LIST_URL });
      this.fakeReaders.set(reader, fakeReader);
      this.transport.addReader(fakeReader, null);
    }
    this.readersStore.setState(readers, true);
  }
}
