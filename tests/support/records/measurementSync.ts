import { FakeNetworkMonitor } from '@/dev/fakes/FakeNetworkMonitor';
import { MemoryKeyValueStorage } from '@/dev/fakes/MemoryKeyValueStorage';
import { createRecordStore } from '@/store/records/recordStore';
import { createSyncEngine } from '@/sync/records/syncEngine';

export const MEASUREMENT_CONTENT = {
  date: '2020-03-10',
  weightKg: 80,
  muscleMassKg: null,
  fatMassKg: null,
  bodyFatPct: null,
  isBodyFatDerived: false,
};

/** Starts one phone's sync of measurements. Pass the `storage` of an earlier one to restart it. */
export function startMeasurementSync({
  memberId,
  remote,
  storage = new MemoryKeyValueStorage(),
  networkMonitor = new FakeNetworkMonitor(),
}) {
  const collection = createRecordStore(storage, memberId).collections.measurements;
  const engine = createSyncEngine({ collection, remote, networkMonitor });
  engine.startSync();

  function saveMeasurement(id, fields, now = Date.now()) {
    const record = { ...MEASUREMENT_CONTENT, ...fields, id, memberId, isDeleted: false };
    return collection.saveEdit(record, now);
  }

  return {
    remote,
    storage,
    networkMonitor,
    engine,
    saveMeasurement,
    deleteMeasurement: (id, now = Date.now()) =>
      collection.saveEdit({ id, memberId, isDeleted: true }, now),
    listEntries: () => collection.selectEntries(collection.state.getState()),
  };
}
