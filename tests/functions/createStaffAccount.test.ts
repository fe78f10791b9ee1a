import { createLogin } from '@/dev/fixtures/accountFixture';
import { closeAdminClients, getAdminContext } from '@/dev/fixtures/adminContext';
import { createCentreFixture } from '@/dev/fixtures/centreFixture';
import { createMemberAccount } from '@/dev/fixtures/memberFixture';
import { createStaffFixture } from '@/dev/fixtures/staffFixture';

import {
  callAsAccount,
  expectRefusal,
  fetchIdToken,
  signUpAccount,
} from './support/callableClient';
import { readClaims, readFields } from './support/storedDocuments';

let centre;

beforeEach(async () => {
  centre = await createCentreFixture();
});
afterAll(closeAdminClients);

function createStaffAccount(email = createLogin().email) {
  return callAsAccount(centre.staff, 'createStaffAccount', { email });
}

it('sets the staff role and the centre of the caller as claims', async () => {
  const account = await createStaffAccount();

  expect(await readClaims(account)).toEqual({ role: 'staff', centreId: centre.id });
});

it('creates the user document with a normalized e-mail', async () => {
  const { email } = createLogin();

  const { userId } = await createStaffAccount(` ${email.toUpperCase()} `);

  expect(await readFields(`users/${userId}`)).toEqual({
    email,
    role: 'staff',
    centreId: centre.id,
  });
});

it('returns the same account on a repeat', async () => {
  const colleague = await createStaffFixture(centre);

  expect(await createStaffAccount(colleague.email)).toEqual({ userId: colleague.userId });
});

it('keeps the password on a repeat', async () => {
  const colleague = await createStaffFixture(centre);

  await createStaffAccount(colleague.email);

  await expect(fetchIdToken(colleague)).resolves.toEqual(expect.any(String));
});

it('completes an account whose creation was interrupted', async () => {
  const colleague = await createStaffFixture(centre);
  const { auth, firestore } = getAdminContext();
  await auth.setCustomUserClaims(colleague.userId, null);
  const user = firestore.doc(`users/${colleague.userId}`);
  await firestore.runTransaction(async (transaction) => transaction.delete(user));

  await createStaffAccount(colleague.email);

  expect(await readClaims(colleague)).toEqual({ role: 'staff', centreId: centre.id });
});

it.each([
  ['an account that somebody signed up', signUpAccount],
  ['a member', () => createMemberAccount(centre)],
  ['staff of another centre', async () => (await createCentreFixture()).staff],
])('grants nothing to the e-mail of %s', async (_description, createAccount) => {
  const account = await createAccount();
  const expectedClaims = await readClaims(account);

  await expectRefusal(createStaffAccount(account.email), 'emailInUse');

  expect(await readClaims(account)).toEqual(expectedClaims);
});
