import {
  closeAdminClients,
  createCallerContext,
  getAdminContext,
} from '@/dev/fixtures/adminContext';
import { createCentreFixture } from '@/dev/fixtures/centreFixture';
import { createMemberAccount } from '@/dev/fixtures/memberFixture';
import { createReaderFixture } from '@/dev/fixtures/readerFixture';
import { createStaffFixture } from '@/dev/fixtures/staffFixture';
import { handleRotateReaderToken } from '@/functions/src/readers/rotateReaderToken';
import { handleDeleteStaffAccount } from '@/functions/src/staff/deleteStaffAccount';

import { requestAccessList } from './support/accessListClient';
import {
  callAsAccount,
  callWithToken,
  expectRefusal,
  fetchIdToken,
} from './support/callableClient';
import { queryFields } from './support/storedDocuments';

let centre;
let otherStaff;

beforeEach(async () => {
  centre = await createCentreFixture();
  otherStaff = await createStaffFixture(centre);
});
afterAll(closeAdminClients);

function deleteStaffAccount({ userId }) {
  return callAsAccount(centre.staff, 'deleteStaffAccount', { userId });
}

it('deletes the Auth account', async () => {
  await deleteStaffAccount(otherStaff);

  await expect(getAdminContext().auth.getUser(otherStaff.userId)).rejects.toHaveProperty(
    'code',
    'auth/user-not-found',
  );
});

it('makes callables refuse an ID token that has not expired', async () => {
  const idToken = await fetchIdToken(otherStaff);

  await deleteStaffAccount(otherStaff);

  await expectRefusal(callWithToken(idToken, 'listReaderTokens', {}), 'permissionDenied');
});

it('invalidates a reader token that the account issued', async () => {
  const reader = await createReaderFixture({ ...centre, staff: otherStaff });

  await deleteStaffAccount(otherStaff);

  expect((await requestAccessList(reader.token)).status).toBe(401);
});

it('keeps a reader token that another account issued', async () => {
  const reader = await createReaderFixture(centre);

  await deleteStaffAccount(otherStaff);

  expect((await requestAccessList(reader.token)).status).toBe(200);
});

it('issues no token to a request that was authorized before the deletion', async () => {
  const reader = await createReaderFixture(centre);
  const authorizedContext = createCallerContext(otherStaff);

  await deleteStaffAccount(otherStaff);

  await expectRefusal(
    handleRotateReaderToken(authorizedContext, { readerId: reader.id }),
    'permissionDenied',
  );
});

it('keeps one of two accounts that delete each other simultaneously', async () => {
  await Promise.allSettled([
    handleDeleteStaffAccount(createCallerContext(centre.staff), { userId: otherStaff.userId }),
    handleDeleteStaffAccount(createCallerContext(otherStaff), { userId: centre.staff.userId }),
  ]);

  expect(await queryFields('users', 'centreId', centre.id)).toHaveLength(1);
});

it('accepts a repeat', async () => {
  await deleteStaffAccount(otherStaff);

  await expect(deleteStaffAccount(otherStaff)).resolves.toBeNull();
});

it("refuses the caller's own account", async () => {
  await expectRefusal(deleteStaffAccount(centre.staff), 'permissionDenied');
});

it('refuses a member account', async () => {
  await expectRefusal(deleteStaffAccount(await createMemberAccount(centre)), 'notFound');
});

it('refuses a staff account of another centre', async () => {
  await expectRefusal(deleteStaffAccount((await createCentreFixture()).staff), 'notFound');
});
