import { Timestamp } from 'firebase-admin/firestore';

import {
  closeAdminClients,
  createCallerContext,
  getAdminContext,
} from '@/dev/fixtures/adminContext';
import { createCentreFixture } from '@/dev/fixtures/centreFixture';
import { handleRegisterMember } from '@/functions/src/members/registerMember';

import { callWithToken, expectRefusal, signUpAccount } from './support/callableClient';
import { readClaims, readFields, readMember } from './support/storedDocuments';

let centre;
let account;

beforeEach(async () => {
  [centre, account] = await Promise.all([createCentreFixture(), signUpAccount()]);
});
afterAll(closeAdminClients);

function createInput(overrides = {}) {
  return { name: 'Niccolò Ferri', birthDate: '1990-04-12', centreId: centre.id, ...overrides };
}

function registerMember(overrides = {}) {
  return callWithToken(account.idToken, 'registerMember', createInput(overrides));
}

it('creates a pending member with a 6-character code', async () => {
  await registerMember();

  expect(await readFields(`members/${account.userId}`)).toEqual({
    userId: account.userId,
    centreId: centre.id,
    name: 'Niccolò Ferri',
    birthDate: '1990-04-12',
    photoUrl: null,
    registrationCode: expect.stringMatching(/^[A-HJKMNP-Z2-9]{6}$/),
    cardNumber: null,
    status: 'pending',
    createdAt: expect.any(Timestamp),
    recentDeviceIds: [],
    searchPrefixes: expect.arrayContaining(['niccolo', 'ferri']),
    sortName: 'niccolo ferri',
  });
});

it('creates the user document with the e-mail of the Auth account', async () => {
  await registerMember();

  expect(await readFields(`users/${account.userId}`)).toEqual({
    email: account.email,
    role: 'member',
    centreId: centre.id,
  });
});

it('sets the role and centreId claims', async () => {
  await registerMember();

  expect(await readClaims(account)).toEqual({ role: 'member', centreId: centre.id });
});

it('normalizes whitespace in the name', async () => {
  await registerMember({ name: '  Ada \n Rossi ' });

  expect((await readMember(account)).name).toBe('Ada Rossi');
});

it('changes no member field on a repeat with another input', async () => {
  await registerMember();
  const expectedMember = await readMember(account);

  await registerMember({ name: 'Other Name', centreId: (await createCentreFixture()).id });

  expect(await readMember(account)).toEqual(expectedMember);
});

it('restores missing claims from the stored user on a repeat', async () => {
  await registerMember();
  await getAdminContext().auth.setCustomUserClaims(account.userId, null);

  await registerMember({ centreId: (await createCentreFixture()).id });

  expect(await readClaims(account)).toEqual({ role: 'member', centreId: centre.id });
});

it('keeps claims and member in one centre after concurrent calls for two centres', async () => {
  const otherCentre = await createCentreFixture();

  await Promise.all([registerMember(), registerMember({ centreId: otherCentre.id })]);

  expect((await readClaims(account)).centreId).toBe((await readMember(account)).centreId);
});

it('refuses an unknown centre', async () => {
  await expectRefusal(registerMember({ centreId: 'missing' }), 'notFound');
});

it.each(['2999-01-01', '1899-12-31', '1990-02-30', '12/04/1990'])(
  'refuses birthDate %s',
  async (birthDate) => {
    await expectRefusal(registerMember({ birthDate }), 'invalidInput');
  },
);

it('compares birthDate with the date in the timezone of the centre', async () => {
  const { id: centreId } = await createCentreFixture({ timezone: 'Europe/Rome' });
  const context = createCallerContext(account, Date.parse('2026-06-11T22:30:00Z'));

  await handleRegisterMember(context, createInput({ centreId, birthDate: '2026-06-12' }));

  expect((await readMember(account)).birthDate).toBe('2026-06-12');
});

it('refuses the token of a deleted account', async () => {
  await getAdminContext().auth.deleteUser(account.userId);

  await expectRefusal(registerMember(), 'unauthenticated');
});

it('refuses the token of a disabled account', async () => {
  await getAdminContext().auth.updateUser(account.userId, { disabled: true });

  await expectRefusal(registerMember(), 'unauthenticated');
});
