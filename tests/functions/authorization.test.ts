import { callableSchemas } from '@varco/domain/callables';

import { createLogin } from '@/dev/fixtures/accountFixture';
import { closeAdminClients, getAdminContext } from '@/dev/fixtures/adminContext';
import { createCentreFixture } from '@/dev/fixtures/centreFixture';
import { createMemberAccount } from '@/dev/fixtures/memberFixture';

import {
  callAsAccount,
  callWithToken,
  expectRefusal,
  fetchIdToken,
  signUpAccount,
} from './support/callableClient';

const STAFF_CALLABLES = [
  'linkMember',
  'setMemberStatus',
  'activateDevice',
  'createStaffAccount',
  'deleteStaffAccount',
  'updateCardNumber',
  'updateCentre',
  'saveReader',
  'deleteReader',
  'listReaderTokens',
  'rotateReaderToken',
  'createLessons',
  'updateLesson',
  'cancelTimetableLesson',
  'setBookingState',
  'saveExercise',
  'saveProgramme',
];
const MEMBER_CALLABLES = [
  'registerMember',
  'updateMemberProfile',
  'deleteAccount',
  'registerDevice',
  'uploadPresence',
  'bookLesson',
  'cancelLesson',
];
const ALL_CALLABLES = Object.keys(callableSchemas);

let centre;

beforeEach(async () => {
  centre = await createCentreFixture();
});
afterAll(closeAdminClients);

it.each(ALL_CALLABLES)('%s refuses a signed-out caller', async (name) => {
  await expectRefusal(callWithToken(null, name, {}), 'unauthenticated');
});

it.each(ALL_CALLABLES.filter((name) => !['registerMember', 'deleteAccount'].includes(name)))(
  '%s refuses an account that has not registered',
  async (name) => {
    await expectRefusal(callAsAccount(await signUpAccount(), name, {}), 'permissionDenied');
  },
);

it.each(STAFF_CALLABLES)('%s refuses a member', async (name) => {
  const member = await createMemberAccount(centre);

  await expectRefusal(callAsAccount(member, name, {}), 'permissionDenied');
});

it.each(MEMBER_CALLABLES)('%s refuses staff', async (name) => {
  const input = { name: 'Ada Rossi', birthDate: '1990-04-12', centreId: centre.id };

  await expectRefusal(callAsAccount(centre.staff, name, input), 'permissionDenied');
});

it.each([
  ['is deleted', (transaction, user) => transaction.delete(user)],
  ['has another role', (transaction, user) => transaction.update(user, { role: 'member' })],
  ['has another centre', (transaction, user) => transaction.update(user, { centreId: 'other' })],
])('refuses staff claims once the user document %s', async (_description, changeUser) => {
  const idToken = await fetchIdToken(centre.staff);
  const user = getAdminContext().firestore.doc(`users/${centre.staff.userId}`);
  await user.firestore.runTransaction(async (transaction) => changeUser(transaction, user));

  await expectRefusal(
    callWithToken(idToken, 'disableDevice', { deviceId: 'any' }),
    'permissionDenied',
  );
});

it('names the field and the limit of an invalid input', async () => {
  const input = { memberId: 'any', cardNumber: '1'.repeat(33) };

  await expect(callAsAccount(centre.staff, 'linkMember', input)).rejects.toMatchObject({
    status: 'INVALID_ARGUMENT',
    reason: 'invalidInput',
    message: expect.stringMatching(/^cardNumber: .*32/),
  });
});

it('refuses a field that the schema does not list', async () => {
  const input = { email: createLogin().email, centreId: 'other' };

  await expectRefusal(callAsAccount(centre.staff, 'createStaffAccount', input), 'invalidInput');
});

it('refuses an id that contains a path separator', async () => {
  await expectRefusal(
    callAsAccount(centre.staff, 'disableDevice', { deviceId: 'a/b/c' }),
    'invalidInput',
  );
});

it('refuses a null input', async () => {
  await expectRefusal(callAsAccount(centre.staff, 'disableDevice', null), 'invalidInput');
});
