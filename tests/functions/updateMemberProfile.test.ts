import { buildSearchFields } from '@varco/domain/accounts/memberSearch';
import { MAX_PHOTO_URL_LENGTH } from '@varco/domain/accounts/photo';

import { closeAdminClients } from '@/dev/fixtures/adminContext';
import { createCentreFixture } from '@/dev/fixtures/centreFixture';
import { createMemberFixture } from '@/dev/fixtures/memberFixture';

import { callAsAccount, expectRefusal } from './support/callableClient';
import { readFields, readMember } from './support/storedDocuments';

const PHOTO_URL = 'data:image/jpeg;base64,/9j/4AAQ';

let member;

beforeEach(async () => {
  member = await createMemberFixture(await createCentreFixture());
});
afterAll(closeAdminClients);

function updateProfile(changes) {
  return callAsAccount(member, 'updateMemberProfile', changes);
}

it('stores the trimmed name with its search fields', async () => {
  await updateProfile({ name: ' Niccolò Ferri ' });

  expect(await readFields(`members/${member.id}`)).toMatchObject({
    name: 'Niccolò Ferri',
    ...buildSearchFields('Niccolò Ferri', member.cardNumber),
  });
});

it('keeps the name when only the photo is sent', async () => {
  await updateProfile({ photoUrl: PHOTO_URL });

  expect(await readMember(member)).toMatchObject({ name: member.name, photoUrl: PHOTO_URL });
});

it('keeps the photo when only the name is sent', async () => {
  await updateProfile({ photoUrl: PHOTO_URL });

  await updateProfile({ name: 'Ada Bianchi' });

  expect((await readMember(member)).photoUrl).toBe(PHOTO_URL);
});

it('removes the photo when photoUrl is null', async () => {
  await updateProfile({ photoUrl: PHOTO_URL });

  await updateProfile({ photoUrl: null });

  expect((await readMember(member)).photoUrl).toBeNull();
});

it.each([
  ['a blank name', { name: '  ' }],
  ['a remote photo URL', { photoUrl: 'https://example.com/photo.jpg' }],
  ['a photo above the size limit', { photoUrl: PHOTO_URL.padEnd(MAX_PHOTO_URL_LENGTH + 1, 'A') }],
  ['a field that only staff can set', { cardNumber: '1234' }],
])('refuses %s', async (_description, changes) => {
  await expectRefusal(updateProfile(changes), 'invalidInput');
});
