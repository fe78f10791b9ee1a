import { MemoryKeyValueStorage } from '@/dev/fakes/MemoryKeyValueStorage';
import { MEASUREMENT_CONTENT } from '@/tests/support/records/measurementSync';

import { createRecordActions } from './recordActions';
import { createRecordStore } from './recordStore';

const NOW = Date.parse('2026-03-10T10:00:00Z');

jest.useFakeTimers({ now: NOW });

let collection;
let actions;

beforeEach(() => {
  collection = createRecordStore(new MemoryKeyValueStorage(), 'ada').collections.measurements;
  actions = createRecordActions(collection, 'ada');
});

function listRecords() {
  return collection.selectEntries(collection.state.getState()).map(({ record }) => record);
}

it('adds the owner and the edit time to the content', async () => {
  await actions.saveRecord('a', MEASUREMENT_CONTENT);

  expect(listRecords()).toEqual([
    { ...MEASUREMENT_CONTENT, id: 'a', memberId: 'ada', updatedAt: NOW, isDeleted: false },
  ]);
});

it('replaces a deleted record with a tombstone that has no content', async () => {
  await actions.saveRecord('a', MEASUREMENT_CONTENT);

  await actions.deleteRecord('a');

  expect(listRecords()).toEqual([
    { id: 'a', memberId: 'ada', updatedAt: NOW + 1, isDeleted: true },
  ]);
});

it('rejects content that fails the schema', async () => {
  await expect(actions.saveRecord('a', { ...MEASUREMENT_CONTENT, weightKg: 5 })).rejects.toThrow(
    'weightKg',
  );
});
