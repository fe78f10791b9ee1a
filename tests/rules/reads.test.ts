import { CALLER_NAMES, createRulesEnvironment, DOCUMENTS } from './support/rulesEnvironment';

const FROM_SERVER = { source: 'server' };
const SIGNED_IN_CALLERS = CALLER_NAMES.filter((callerName) => callerName !== 'signedOut');
const CENTRE_USERS = ['owner', 'otherMember', 'staff', 'demotedStaff'];
const PRIVATE_COLLECTIONS = Object.keys(DOCUMENTS)
  .map((path) => path.split('/')[0])
  .filter((collectionName) => collectionName !== 'centres');

let environment;

beforeAll(async () => {
  environment = await createRulesEnvironment();
});
afterAll(() => environment.closeClients());

function listCallersWithAccess(createReference) {
  return environment.listAllowedCallers((firestore, userId) =>
    createReference(firestore, userId).get(FROM_SERVER),
  );
}

describe('get', () => {
  it('allows a centre for every caller', async () => {
    expect(await listCallersWithAccess((firestore) => firestore.doc('centres/centre'))).toEqual(
      CALLER_NAMES,
    );
  });

  it.each([
    ['users/owner', ['owner']],
    ['users/staff', ['staff']],
    ['members/owner', ['owner', 'staff']],
    ['devices/device', ['owner', 'staff']],
    ['presences/presence', ['owner', 'staff']],
    ['readers/reader', CENTRE_USERS],
    ['lessons/lesson', CENTRE_USERS],
    ['bookings/lesson_owner', ['owner', 'staff']],
    ['exercises/exercise', CENTRE_USERS],
    ['programmes/programme', ['owner', 'staff']],
    ['memberLocks/owner', []],
    ['centreLocks/centre', []],
    ['accountDeletions/owner', []],
    ['deletedReaders/reader', []],
    ['credentials/device', []],
    ['cardNumbers/card', []],
    ['readerTokens/reader', []],
    ['unlisted/document', []],
  ])('allows %s only for %j', async (path, expectedCallers) => {
    expect(await listCallersWithAccess((firestore) => firestore.doc(path))).toEqual(
      expectedCallers,
    );
  });
});

describe('get of a missing document', () => {
  it('allows its own member for every signed-in caller', async () => {
    const callers = await listCallersWithAccess((firestore, userId) =>
      firestore.collection('members').doc(userId),
    );

    expect(callers).toEqual(SIGNED_IN_CALLERS);
  });

  it('allows a user for every caller', async () => {
    expect(await listCallersWithAccess((firestore) => firestore.doc('users/missing'))).toEqual(
      CALLER_NAMES,
    );
  });

  it('denies a booking for every caller', async () => {
    expect(
      await listCallersWithAccess((firestore) => firestore.doc('bookings/missing_owner')),
    ).toEqual([]);
  });

  it.each(['devices/missing', 'lessons/missing'])(
    'allows %s for every signed-in caller',
    async (path) => {
      expect(await listCallersWithAccess((firestore) => firestore.doc(path))).toEqual(
        SIGNED_IN_CALLERS,
      );
    },
  );

  it.each(['members/missing', 'programmes/missing'])('allows %s only for staff', async (path) => {
    const callers = await listCallersWithAccess((firestore) => firestore.doc(path));

    expect(callers).toEqual(['staff', 'otherCentreStaff']);
  });
});

describe('list', () => {
  it('allows centres for every caller', async () => {
    expect(await listCallersWithAccess((firestore) => firestore.collection('centres'))).toEqual(
      CALLER_NAMES,
    );
  });

  it.each(PRIVATE_COLLECTIONS)('denies %s without a filter', async (collectionName) => {
    expect(
      await listCallersWithAccess((firestore) => firestore.collection(collectionName)),
    ).toEqual([]);
  });

  it.each([
    ['users', []],
    ['members', ['staff']],
    ['devices', ['staff']],
    ['presences', ['staff']],
    ['readers', CENTRE_USERS],
    ['lessons', CENTRE_USERS],
    ['bookings', ['staff']],
    ['exercises', CENTRE_USERS],
    ['programmes', ['staff']],
    ['credentials', []],
    ['cardNumbers', []],
    ['readerTokens', []],
  ])('allows %s by centreId only for %j', async (collectionName, expectedCallers) => {
    const callers = await listCallersWithAccess((firestore) =>
      firestore.collection(collectionName).where('centreId', '==', 'centre'),
    );

    expect(callers).toEqual(expectedCallers);
  });

  it.each([
    ['staff', ['staff']],
    ['member', []],
  ])('allows users by centreId and role %s only for %j', async (role, expectedCallers) => {
    const callers = await listCallersWithAccess((firestore) =>
      firestore.collection('users').where('centreId', '==', 'centre').where('role', '==', role),
    );

    expect(callers).toEqual(expectedCallers);
  });

  it.each([
    ['devices', ['owner']],
    ['presences', ['owner']],
    ['bookings', ['owner']],
    ['programmes', ['owner']],
    ['credentials', []],
    ['cardNumbers', []],
  ])('allows %s by memberId only for %j', async (collectionName, expectedCallers) => {
    const callers = await listCallersWithAccess((firestore) =>
      firestore.collection(collectionName).where('memberId', '==', 'owner'),
    );

    expect(callers).toEqual(expectedCallers);
  });
});
