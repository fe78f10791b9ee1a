import { closeAdminClients, getAdminContext } from '@/dev/fixtures/adminContext';
import { createCentreFixture } from '@/dev/fixtures/centreFixture';
import { resetPassword } from '@/tests/support/resetPassword';

import {
  callAsAccount,
  callWithToken,
  expectRefusal,
  fetchIdToken,
} from './support/callableClient';

let staff;

beforeEach(async () => {
  ({ staff } = await createCentreFixture());
});
afterAll(closeAdminClients);

function disableAccount({ userId }) {
  return getAdminContext().auth.updateUser(userId, { disabled: true });
}

it.each([
  ['the password is reset', resetPassword],
  ['the account is disabled', disableAccount],
])('refuses an unexpired ID token once %s', async (_description, revokeSignIn) => {
  const idToken = await fetchIdToken(staff);

  await revokeSignIn(staff);

  await expectRefusal(callWithToken(idToken, 'listReaderTokens', {}), 'unauthenticated');
});

it('accepts a sign-in with the new password', async () => {
  const login = await resetPassword(staff);

  expect(await callAsAccount(login, 'listReaderTokens', {})).toEqual([]);
});
