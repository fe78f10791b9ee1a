import { createReaderFixture, type ReaderFixture } from '../fixtures/readerFixture';
import type { SeededCentres } from './centres';

export type SeededReaders = Record<'entrance' | 'pool' | 'clock' | 'riverside', ReaderFixture>;

export async function seedReaders({ aurora, riverside }: SeededCentres): Promise<SeededReaders> {
  return {
    entrance: await createReaderFixture(aurora, {
      id: 'entrance',
      bleName: 'VARCO-MAIN',
      label: 'Main entrance',
      kind: 'door',
    }),
    pool: await createReaderFixture(aurora, {
      id: 'pool',
      bleName: 'VARCO-POOL',
      label: 'Pool turnstile',
      kind: 'turnstile',
    }),
    clock: await createReaderFixture(aurora, {
      id: 'clock',
      bleName: 'VARCO-CLOCK',
      label: 'Reception clock',
      kind: 'clock',
    }),
    riverside: await createReaderFixture(riverside, {
      id: 'riverside',
      bleName: 'VARCO-RIVER',
      label: 'Riverside entrance',
      kind: 'door',
    }),
  };
}
