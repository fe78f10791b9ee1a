import { createHash } from 'node:crypto';

import { Timestamp } from 'firebase-admin/firestore';

import { closeAdminClients } from '@/dev/fixtures/adminContext';
import { createCentreFixture } from '@/dev/fixtures/centreFixture';
import { createReaderFixture } from '@/dev/fixtures/readerFixture';

import { requestAccessList } from './support/accessListClient';
import { callAsAccount, expectRefusal } from './support/callableClient';
import { readFields } from './support/storedDocuments';

let centre;

beforeEach(async () => {
  centre = await createCentreFixture();
});
afterAll(closeAdminClients);

function rotateReaderToken(reader) {
  return callAsAccount(centre.staff, 'rotateReaderToken', { readerId: reader.id });
}

it('stores the hash of the token and who issued it', async () => {
  const reader = await createReaderFixture(centre);

  const { token } = await rotateReaderToken(reader);

  expect(await readFields(`readerTokens/${reader.id}`)).toEqual({
    centreId: centre.id,
    tokenHash: createHash('sha256').update(token).digest('hex'),
    issuedBy: centre.staff.userId,
    issuedAt: expect.any(Timestamp),
    lastPolledAt: null,
  });
});

it('returns a token that getAccessList accepts', async () => {
  const { token } = await rotateReaderToken(await createReaderFixture(centre));

  expect((await requestAccessList(token)).status).toBe(200);
});

it('invalidates the previous token', async () => {
  const reader = await createReaderFixture(centre);

  await rotateReaderToken(reader);

  expect((await requestAccessList(reader.token)).status).toBe(401);
});

it('refuses a reader of another centre', async () => {
  const reader = await createReaderFixture(await createCentreFixture());

  await expectRefusal(rotateReaderToken(reader), 'notFound');
});

it('refuses an unknown reader', async () => {
  await expectRefusal(rotateReaderToken({ id: 'missing' }), 'notFound');
});
