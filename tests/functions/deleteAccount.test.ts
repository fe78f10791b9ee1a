import { DAY_MS } from '@varco/domain/common/calendar';
import { Timestamp } from 'firebase-admin/firestore';

import { closeAdminClients, getAdminContext } from '@/dev/fixtures/adminContext';
import { createBookingFixture } from '@/dev/fixtures/bookingFixture';
import { createCentreFixture } from '@/dev/fixtures/centreFixture';
import { createDeviceFixture } from '@/dev/fixtures/deviceFixture';
import { createLessonFixture } from '@/dev/fixtures/lessonFixture';
import { createMemberFixture } from '@/dev/fixtures/memberFixture';

import {
  callAsAccount,
  callWithToken,
  expectRefusal,
  fetchAgedIdToken,
  fetchIdToken,
  signUpAccount,
} from './support/callableClient';
import { readLesson } from './support/lessonClient';
import { readFields } from './support/storedDocuments';

let centre;
let member;

beforeAll(async () => {
  centre = await createCentreFixture();
});
beforeEach(async () => {
  member = await createMemberFixture(centre);
});
afterAll(closeAdminClients);

function deleteAccount(account) {
  return callAsAccount(account, 'deleteAccount', {});
}

it.each(['pending', 'active', 'rejected', 'suspended'])(
  'deletes a member who is %s',
  async (status) => {
    const account = await createMemberFixture(centre, { status });

    await deleteAccount(account);

    expect(await readFields(`members/${account.userId}`)).toBeUndefined();
  },
);

it('deletes an account whose registration is unfinished', async () => {
  const account = await signUpAccount();

  await deleteAccount(account);

  await expect(getAdminContext().auth.getUser(account.userId)).rejects.toHaveProperty(
    'code',
    'auth/user-not-found',
  );
});

it('refuses a sign-in that is older than 5 minutes', async () => {
  const idToken = await fetchAgedIdToken(member, 301);

  await expectRefusal(callWithToken(idToken, 'deleteAccount', {}), 'recentSignInRequired');
});

it('accepts a repeat with the same ID token', async () => {
  const idToken = await fetchIdToken(member);
  await callWithToken(idToken, 'deleteAccount', {});

  await expect(callWithToken(idToken, 'deleteAccount', {})).resolves.toBeNull();
});

it('frees the e-mail address', async () => {
  await deleteAccount(member);

  const newMember = await createMemberFixture(centre, { email: member.email });

  expect(newMember.userId).not.toBe(member.userId);
});

it('frees the card number', async () => {
  await deleteAccount(member);

  const newMember = await createMemberFixture(centre, { cardNumber: member.cardNumber });

  expect(newMember.cardNumber).toBe(member.cardNumber);
});

it('keeps only the credential fields that a poll needs', async () => {
  const { deviceCode } = member.credential;

  await deleteAccount(member);

  expect(await readFields(`credentials/${deviceCode}`)).toEqual({
    centreId: centre.id,
    deviceCode,
    isActive: false,
    changedAt: expect.any(Timestamp),
  });
});

it('keeps the device code from being registered again', async () => {
  const otherMember = await createMemberFixture(centre);

  await deleteAccount(member);

  await expectRefusal(
    createDeviceFixture(otherMember, { credential: member.credential }),
    'deviceCodeInUse',
  );
});

it.each([
  ['booked', DAY_MS],
  ['cancelled', DAY_MS],
  ['attended', -DAY_MS],
])(
  'counts only the remaining booking after deleting one that is %s',
  async (state, startOffsetMs) => {
    const lesson = await createLessonFixture(centre, { startAt: Date.now() + startOffsetMs });
    await createBookingFixture(lesson, await createMemberFixture(centre));
    await createBookingFixture(lesson, member, { state });

    await deleteAccount(member);

    expect((await readLesson(lesson)).bookedCount).toBe(1);
  },
);
