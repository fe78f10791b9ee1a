import { createReaderScanner } from '@/services/reader/readerScanner';

import { createBleFixture, IOS } from './createBleFixture';
import { createAdvertisement, CREDENTIAL, READERS } from './entryFixtures';

/** Starts a `ReaderScanner` over the real transport and `FakeBleManager`. */
export async function createScannerFixture() {
  const { transport, manager } = createBleFixture(IOS);
  await transport.requestPermission();
  const scanner = createReaderScanner(transport);
  const stopScan = scanner.startScan();
  await jest.advanceTimersByTimeAsync(0);

  function advertiseReader(reader, rssi) {
    const { peripheralId, bleName } = createAdvertisement(reader, rssi);
    manager.emitAdvertisement({ id: peripheralId, localName: bleName, rssi });
  }

  const context = { transport, scanner, credential: CREDENTIAL, readers: READERS };
  return { manager, scanner, context, stopScan, advertiseReader };
}
