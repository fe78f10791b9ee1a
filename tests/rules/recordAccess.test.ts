import { DAY_MS } from '@varco/domain/common/calendar';

import { EDIT_TIME, generatePath, RECORD_DOCUMENTS, TOMBSTONE } from './support/recordDocuments';
import { createRulesEnvironment } from './support/rulesEnvironment';

const FROM_SERVER = { source: 'server' };
const MEMBERS = ['owner', 'otherMember', 'otherCentreMember'];
const LATER_EDIT = { updatedAt: new Date(EDIT_TIME + 1) };

let environment;

beforeAll(async () => {
  environment = await createRulesEnvironment();
});
afterAll(() => environment.closeClients());

describe.each(Object.entries(RECORD_DOCUMENTS))('%s', (collectionName, document) => {
  async function insertRecord(data = document) {
    const path = generatePath(collectionName);
    await environment.insertDocument(path, data);
    return path;
  }

  function listReaders(createReference) {
    return environment.listAllowedCallers((firestore) =>
      createReference(firestore).get(FROM_SERVER),
    );
  }

  /** Each caller writes its own path, so that one caller's edit does not make the next one stale. */
  function listWriters(createPath, createData) {
    return environment.listAllowedCallers(async (firestore, userId) =>
      firestore.doc(await createPath()).set(createData(userId)),
    );
  }

  function listCreators(createData) {
    return listWriters(() => generatePath(collectionName), createData);
  }

  async function canOwnerReplace(storedData, data) {
    const path = await insertRecord(storedData);
    return environment.isRequestAllowed('owner', (firestore) => firestore.doc(path).set(data));
  }

  it('allows get only for the owner', async () => {
    const path = await insertRecord();

    expect(await listReaders((firestore) => firestore.doc(path))).toEqual(['owner']);
  });

  it('allows get of a missing document only for members', async () => {
    const path = generatePath(collectionName);

    expect(await listReaders((firestore) => firestore.doc(path))).toEqual(MEMBERS);
  });

  it('allows list by memberId only for the owner', async () => {
    const callers = await listReaders((firestore) =>
      firestore.collection(collectionName).where('memberId', '==', 'owner'),
    );

    expect(callers).toEqual(['owner']);
  });

  it('denies list without a filter', async () => {
    expect(await listReaders((firestore) => firestore.collection(collectionName))).toEqual([]);
  });

  it('allows create only for the member that the document names', async () => {
    expect(await listCreators(() => document)).toEqual(['owner']);
  });

  it('allows create of an own document only when claims and user document say member', async () => {
    expect(await listCreators((memberId) => ({ ...document, memberId }))).toEqual(MEMBERS);
  });

  it.each([
    ['a later edit', document],
    ['a later tombstone', TOMBSTONE],
  ])('allows %s only for the owner', async (_title, data) => {
    expect(await listWriters(insertRecord, () => ({ ...data, ...LATER_EDIT }))).toEqual(['owner']);
  });

  it("denies overwriting the owner's document under another caller's memberId", async () => {
    const callers = await listWriters(insertRecord, (memberId) => ({
      ...document,
      ...LATER_EDIT,
      memberId,
    }));

    expect(callers).toEqual(['owner']);
  });

  it('denies delete for every caller', async () => {
    const path = await insertRecord();

    expect(
      await environment.listAllowedCallers((firestore) => firestore.doc(path).delete()),
    ).toEqual([]);
  });

  it.each([
    ['an older edit', { updatedAt: new Date(EDIT_TIME - 1) }],
    ['an edit with the same updatedAt', {}],
    ['a change of memberId', { ...LATER_EDIT, memberId: 'otherMember' }],
    ['a later edit with invalid content', { ...LATER_EDIT, date: 'yesterday' }],
  ])('denies %s', async (_title, fields) => {
    expect(await canOwnerReplace(document, { ...document, ...fields })).toBe(false);
  });

  it('denies an older edit of a deleted record', async () => {
    expect(await canOwnerReplace({ ...TOMBSTONE, ...LATER_EDIT }, document)).toBe(false);
  });

  it('allows an edit from a phone whose clock is ahead', async () => {
    const updatedAt = new Date(Date.now() + DAY_MS);

    expect(await canOwnerReplace(document, { ...document, updatedAt })).toBe(true);
  });
});
