import fc from 'fast-check';

import { FakeRecordRemote } from '@/tests/support/records/FakeRecordRemote';
import {
  RELIABLE_LINK,
  SimulatedPhone,
  STORAGE_DELAY_MS,
} from '@/tests/support/records/SimulatedPhone';

import { MAX_RETRY_DELAY_MS } from '../retryingTask';

const PARAMETERS = { seed: 1, numRuns: 200, includeErrorInReport: true };
const START_TIME = Date.parse('2026-03-10T10:00:00Z');

const idArbitrary = fc.constantFrom('a', 'b', 'c');
const delayArbitrary = fc.constantFrom(0, 1, 2, 50, 3000);

function createStepArbitrary(kind, fields = {}) {
  return fc.record({
    kind: fc.constant(kind),
    phoneIndex: fc.nat(1),
    pauseMs: delayArbitrary,
    ...fields,
  });
}

const stepsArbitrary = fc.array(
  fc.oneof(
    createStepArbitrary('save', { id: idArbitrary, weightKg: fc.integer({ min: 20, max: 300 }) }),
    createStepArbitrary('delete', { id: idArbitrary }),
    createStepArbitrary('refresh'),
    createStepArbitrary('restart'),
    createStepArbitrary('setConnected', { isConnected: fc.boolean() }),
    createStepArbitrary('setLink', {
      link: fc.record({
        requestDelayMs: delayArbitrary,
        replyDelayMs: delayArbitrary,
        lostMessage: fc.constantFrom(null, 'request', 'reply'),
      }),
    }),
  ),
  { maxLength: 60, size: 'max' },
);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Returns the version that the phone shows when the save resolves. */
async function applyEdit({ app, clockOffsetMs }, { kind, id, weightKg }) {
  const now = Date.now() + clockOffsetMs;
  const save =
    kind === 'save' ? app.saveMeasurement(id, { weightKg }, now) : app.deleteMeasurement(id, now);
  let isSettled = false;
  const savedVersion = save
    .then(() => app.listEntries().find(({ record }) => record.id === id).record)
    .finally(() => (isSettled = true));
  while (!isSettled) await jest.advanceTimersByTimeAsync(STORAGE_DELAY_MS);
  return savedVersion;
}

function applyEvent(phone, step) {
  if (step.kind === 'refresh') void phone.app.engine.refreshRecords();
  if (step.kind === 'restart') phone.restartApp();
  if (step.kind === 'setConnected') phone.networkMonitor.setConnected(step.isConnected);
  if (step.kind === 'setLink') phone.link = step.link;
}

async function completeSync(phones) {
  for (const phone of phones) {
    phone.link = RELIABLE_LINK;
    phone.networkMonitor.setConnected(true);
  }
  await jest.advanceTimersByTimeAsync(2 * MAX_RETRY_DELAY_MS);
  phones.forEach((phone) => void phone.app.engine.refreshRecords());
  await jest.advanceTimersByTimeAsync(MAX_RETRY_DELAY_MS);
}

/** Runs `steps`, then lets both phones sync over a reliable link. */
async function runScenario(steps, clockOffsetMs) {
  jest.setSystemTime(START_TIME);
  const server = new FakeRecordRemote();
  const phones = [new SimulatedPhone(server, 0), new SimulatedPhone(server, clockOffsetMs)];
  const savedVersions = [];
  for (const step of steps) {
    if ('id' in step) savedVersions.push(await applyEdit(phones[step.phoneIndex], step));
    else applyEvent(phones[step.phoneIndex], step);
    await jest.advanceTimersByTimeAsync(step.pauseMs);
  }
  await completeSync(phones);
  phones.forEach((phone) => phone.killApp());
  return { server, phones, savedVersions };
}

/** Of several versions with one id, the last in `versions` is kept. */
function getWeightsById(versions) {
  return Object.fromEntries(versions.map(({ id, weightKg = 'deleted' }) => [id, weightKg]));
}

function expectConvergence({ server, phones }) {
  const expectedEntries = server
    .listRecords()
    .map((record) => ({ record, syncStatus: 'synced', refusalReason: null }));
  for (const phone of phones) {
    expect(new Set(phone.app.listEntries())).toEqual(new Set(expectedEntries));
  }
}

it('ends with the last edit of every record on the server and both phones', async () => {
  const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
    const result = await runScenario(steps, 0);

    const edits = steps.filter((step) => 'id' in step);
    expect(getWeightsById(result.server.listRecords())).toEqual(getWeightsById(edits));
    expectConvergence(result);
  });

  await fc.assert(property, PARAMETERS);
});

it('ends with the highest updatedAt of every record when the clocks differ', async () => {
  const offsetArbitrary = fc.constantFrom(-60_000, -2, -1, 1, 2, 60_000);
  const property = fc.asyncProperty(stepsArbitrary, offsetArbitrary, async (steps, offsetMs) => {
    const result = await runScenario(steps, offsetMs);

    for (const { id, updatedAt } of result.savedVersions) {
      const serverRecord = result.server.documentsById.get(id).record;
      expect(serverRecord.updatedAt).toBeGreaterThanOrEqual(updatedAt);
    }
    expectConvergence(result);
  });

  await fc.assert(property, PARAMETERS);
});
