import { FakeNetworkMonitor } from '@/dev/fakes/FakeNetworkMonitor';
import { MemoryKeyValueStorage } from '@/dev/fakes/MemoryKeyValueStorage';

import { startMeasurementSync } from './measurementSync';

const STORAGE_WRITE_METHODS = ['setItem', 'removeItem', 'multiSet', 'multiRemove'];

export const STORAGE_DELAY_MS = 1;
export const RELIABLE_LINK = { requestDelayMs: 0, replyDelayMs: 0, lostMessage: null };

function waitForDelay(delayMs) {
  return new Promise((resolve) => setTimeout(resolve, delayMs));
}

/** Delays every write, and drops those after `signal` aborts, as when the process is killed. */
function createProcessStorage(storage, signal) {
  const processStorage = Object.create(storage);
  for (const methodName of STORAGE_WRITE_METHODS) {
    processStorage[methodName] = async (...parameters) => {
      await waitForDelay(STORAGE_DELAY_MS);
      if (signal.aborted) throw new Error(`methodName=${methodName}: the process was killed`);
      await storage[methodName](...parameters);
    };
  }
  return processStorage;
}

/** Runs the real store and sync engine over an unreliable link. Needs Jest's fake timers. */
export class SimulatedPhone {
  link = RELIABLE_LINK;
  storage = new MemoryKeyValueStorage();
  networkMonitor = new FakeNetworkMonitor();

  constructor(server, clockOffsetMs) {
    this.server = server;
    this.clockOffsetMs = clockOffsetMs;
    this.launchApp();
  }

  launchApp() {
    this.processController = new AbortController();
    this.app = startMeasurementSync({
      memberId: 'ada',
      storage: createProcessStorage(this.storage, this.processController.signal),
      networkMonitor: this.networkMonitor,
      remote: {
        uploadRecord: (record) => this.sendRequest(() => this.server.writeRecord(record)),
        downloadPage: (cursor) => this.sendRequest(() => this.server.readPage(cursor)),
      },
    });
  }

  killApp() {
    this.app.engine.stopSync();
    this.processController.abort();
  }

  restartApp() {
    this.killApp();
    this.launchApp();
  }

  async sendRequest(handleRequest) {
    const { requestDelayMs, replyDelayMs, lostMessage } = this.link;
    await waitForDelay(requestDelayMs);
    if (lostMessage === 'request') throw new Error('the request was lost');
    const response = handleRequest();
    await waitForDelay(replyDelayMs);
    if (lostMessage === 'reply') throw new Error('the reply was lost');
    return response;
  }
}
