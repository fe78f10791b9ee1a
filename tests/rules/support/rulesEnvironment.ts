import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { setLogLevel } from 'firebase/firestore';

import { getEmulatorHosts, parseHost } from '@/dev/emulators';

const MEMBER = { role: 'member', centreId: 'centre' };
const STAFF = { role: 'staff', centreId: 'centre' };
const OTHER_CENTRE_MEMBER = { role: 'member', centreId: 'otherCentre' };
const OTHER_CENTRE_STAFF = { role: 'staff', centreId: 'otherCentre' };

/** Keyed by user id. `user` is the stored user document, which stale claims disagree with. */
const ACCOUNTS = {
  owner: { claims: MEMBER, user: MEMBER },
  otherMember: { claims: MEMBER, user: MEMBER },
  staff: { claims: STAFF, user: STAFF },
  otherCentreMember: { claims: OTHER_CENTRE_MEMBER, user: OTHER_CENTRE_MEMBER },
  otherCentreStaff: { claims: OTHER_CENTRE_STAFF, user: OTHER_CENTRE_STAFF },
  unregistered: { claims: {}, user: null },
  deletedMember: { claims: MEMBER, user: null },
  deletedStaff: { claims: STAFF, user: null },
  demotedStaff: { claims: STAFF, user: MEMBER },
  transferredStaff: { claims: STAFF, user: OTHER_CENTRE_STAFF },
};

export const CALLER_NAMES = [...Object.keys(ACCOUNTS), 'signedOut'];

const OWNER_FIELDS = { centreId: 'centre', memberId: 'owner' };

/** One document of every collection that only the server writes, by path. `unlisted` has no rule. */
export const DOCUMENTS = {
  'centres/centre': { name: 'Centre' },
  'users/owner': MEMBER,
  'members/owner': { centreId: 'centre', userId: 'owner', status: 'pending' },
  'devices/device': { ...OWNER_FIELDS, state: 'pending' },
  'presences/presence': { ...OWNER_FIELDS, result: 'granted' },
  'readers/reader': { centreId: 'centre' },
  'lessons/lesson': { centreId: 'centre', bookedCount: 1 },
  'bookings/lesson_owner': { ...OWNER_FIELDS, lessonId: 'lesson', state: 'booked' },
  'exercises/exercise': { centreId: 'centre', isArchived: false },
  'programmes/programme': { ...OWNER_FIELDS, active: true },
  'memberLocks/owner': { lockedAt: 0 },
  'centreLocks/centre': { lockedAt: 0 },
  'accountDeletions/owner': { startedAt: 0 },
  'deletedReaders/reader': { centreId: 'centre' },
  'credentials/device': { ...OWNER_FIELDS, isActive: false },
  'cardNumbers/card': OWNER_FIELDS,
  'readerTokens/reader': { centreId: 'centre', issuedBy: 'staff' },
  'unlisted/document': OWNER_FIELDS,
};

function insertDocuments(firestore) {
  const users = Object.entries(ACCOUNTS)
    .filter(([, account]) => account.user)
    .map(([userId, account]) => [`users/${userId}`, account.user]);
  return Promise.all(
    [...Object.entries(DOCUMENTS), ...users].map(([path, data]) => firestore.doc(path).set(data)),
  );
}

/** Loads the rules and `DOCUMENTS` into a new project, so that test files share no data. */
export async function createRulesEnvironment() {
  // The SDK logs every denied write.
  setLogLevel('silent');
  const { hostname, port } = parseHost(getEmulatorHosts().firestore);
  const environment = await initializeTestEnvironment({
    projectId: `demo-rules-${randomUUID().slice(0, 8)}`,
    firestore: { host: hostname, port, rules: readFileSync('firestore.rules', 'utf8') },
  });
  await environment.withSecurityRulesDisabled((context) => insertDocuments(context.firestore()));

  const clients = { signedOut: environment.unauthenticatedContext().firestore() };
  for (const [userId, { claims }] of Object.entries(ACCOUNTS)) {
    clients[userId] = environment.authenticatedContext(userId, claims).firestore();
  }

  async function isRequestAllowed(callerName, sendRequest) {
    try {
      await sendRequest(clients[callerName], callerName);
      return true;
    } catch (error) {
      if (error.code !== 'permission-denied') throw error;
      return false;
    }
  }

  /** Sends the request as every caller, and returns the names of those that the rules allow. */
  async function listAllowedCallers(sendRequest) {
    const allowedCallers = [];
    for (const callerName of CALLER_NAMES) {
      if (await isRequestAllowed(callerName, sendRequest)) allowedCallers.push(callerName);
    }
    return allowedCallers;
  }

  function insertDocument(path, data) {
    return environment.withSecurityRulesDisabled((context) =>
      context.firestore().doc(path).set(data),
    );
  }

  return {
    isRequestAllowed,
    listAllowedCallers,
    insertDocument,
    closeClients: () => environment.cleanup(),
  };
}
