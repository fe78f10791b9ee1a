import { DateTime } from 'luxon';

import {
  DIARY_SET,
  EDIT_TIME,
  generatePath,
  PROGRAMME_DAY,
  RECORD_DOCUMENTS,
  TOMBSTONE,
} from './support/recordDocuments';
import { createRulesEnvironment } from './support/rulesEnvironment';

/** UTC+14, the first timezone to reach a date. */
const KIRITIMATI_NOW = DateTime.now().setZone('Pacific/Kiritimati');
const SURROGATE_PAIR = '\u{1F4AA}';

let environment;

beforeAll(async () => {
  environment = await createRulesEnvironment();
});
afterAll(() => environment.closeClients());

function canCreateDocument(collectionName, data) {
  return environment.isRequestAllowed('owner', (firestore) =>
    firestore.doc(generatePath(collectionName)).set(data),
  );
}

function canCreateRecord(collectionName, fields) {
  return canCreateDocument(collectionName, { ...RECORD_DOCUMENTS[collectionName], ...fields });
}

function buildSets(setCount, fields = {}) {
  return { sets: Array(setCount).fill({ ...DIARY_SET, ...fields }) };
}

describe.each(Object.entries(RECORD_DOCUMENTS))('%s', (collectionName, document) => {
  it('allows the tombstone of a record that was never uploaded', async () => {
    expect(await canCreateDocument(collectionName, TOMBSTONE)).toBe(true);
  });

  it.each(Object.keys(document))('denies a document without %s', async (omittedKey) => {
    const entries = Object.entries(document).filter(([key]) => key !== omittedKey);

    expect(await canCreateDocument(collectionName, Object.fromEntries(entries))).toBe(false);
  });

  it.each([
    ['an unknown key', { centreId: 'centre' }],
    ['a tombstone with content', { isDeleted: true }],
    ["a syncedAt from the phone's clock", { syncedAt: new Date() }],
    ['a numeric updatedAt', { updatedAt: EDIT_TIME }],
    ['a date in another format', { date: '10/03/2020' }],
    ['a date that does not exist', { date: '2020-02-30' }],
  ])('denies %s', async (_title, fields) => {
    expect(await canCreateRecord(collectionName, fields)).toBe(false);
  });
});

describe('diary entry content', () => {
  it.each([
    ['a free workout', { programmeDay: null }],
    ['200 sets at the upper limits', buildSets(200, { reps: 1000, loadKg: 1000 })],
    ['a set at the lower limits', buildSets(1, { reps: 1, loadKg: 0 })],
    ['a note of 2,000 surrogate pairs', { note: SURROGATE_PAIR.repeat(2000) }],
    ['a note of 1,000 lines', { note: 'è\n'.repeat(1000) }],
    [
      'a day name of 80 surrogate pairs',
      { programmeDay: { ...PROGRAMME_DAY, name: SURROGATE_PAIR.repeat(80) } },
    ],
  ])('allows %s', async (_title, fields) => {
    expect(await canCreateRecord('diaryEntries', fields)).toBe(true);
  });

  it.each([
    ['no sets', buildSets(0)],
    ['201 sets', buildSets(201)],
    ['0 reps', buildSets(1, { reps: 0 })],
    ['1,001 reps', buildSets(1, { reps: 1001 })],
    ['fractional reps', buildSets(1, { reps: 8.5 })],
    ['a negative load', buildSets(1, { loadKg: -1 })],
    ['a load above 1,000 kg', buildSets(1, { loadKg: 1000.5 })],
    ['an exerciseId that is a path', buildSets(1, { exerciseId: 'a/b' })],
    ['an invalid last set', { sets: [DIARY_SET, { reps: 8 }] }],
    ['a note of 2,001 surrogate pairs', { note: SURROGATE_PAIR.repeat(2001) }],
    ['a numeric createdAt', { createdAt: EDIT_TIME }],
    ['a negative dayIndex', { programmeDay: { ...PROGRAMME_DAY, dayIndex: -1 } }],
    ['a note of 2,001 characters', { note: 'a'.repeat(2001) }],
    ['a day name of 81 characters', { programmeDay: { ...PROGRAMME_DAY, name: 'a'.repeat(81) } }],
  ])('denies %s', async (_title, fields) => {
    expect(await canCreateRecord('diaryEntries', fields)).toBe(false);
  });
});

describe('measurement content', () => {
  it.each([
    { weightKg: 20, bodyFatPct: 2 },
    { weightKg: 300, bodyFatPct: 70 },
    { weightKg: 80, muscleMassKg: 50, fatMassKg: 30 },
  ])('allows the limits in %j', async (fields) => {
    expect(await canCreateRecord('measurements', fields)).toBe(true);
  });

  it('allows masses whose sum exceeds the weight only by a rounding error', async () => {
    const fields = { weightKg: 60.4, muscleMassKg: 40.1, fatMassKg: 20.3 };

    expect(fields.muscleMassKg + fields.fatMassKg).toBeGreaterThan(fields.weightKg);
    expect(await canCreateRecord('measurements', fields)).toBe(true);
  });

  it.each([0, 9])('allows today at UTC+14 from a clock %i h ahead', async (hours) => {
    const date = KIRITIMATI_NOW.plus({ hours }).toISODate();

    expect(await canCreateRecord('measurements', { date })).toBe(true);
  });

  it('denies a date that is in the future in every timezone', async () => {
    const date = KIRITIMATI_NOW.plus({ days: 2 }).toISODate();

    expect(await canCreateRecord('measurements', { date })).toBe(false);
  });

  it.each([
    { weightKg: 19.9 },
    { weightKg: 300.1 },
    { weightKg: '80' },
    { weightKg: NaN },
    { bodyFatPct: 1.9 },
    { bodyFatPct: 70.1 },
    { muscleMassKg: 0 },
    { fatMassKg: -1 },
    { isBodyFatDerived: null },
    { weightKg: 80, muscleMassKg: 50, fatMassKg: 40 },
    { weightKg: 80, muscleMassKg: 50, fatMassKg: 30.01 },
    { weightKg: 80, muscleMassKg: 80.1 },
    { weightKg: 80, fatMassKg: 80.1 },
  ])('denies %p', async (fields) => {
    expect(await canCreateRecord('measurements', fields)).toBe(false);
  });
});
