import { randomUUID } from 'node:crypto';

import { closeAdminClients } from '@/dev/fixtures/adminContext';
import { createCentreFixture } from '@/dev/fixtures/centreFixture';
import { createMemberFixture } from '@/dev/fixtures/memberFixture';
import { createPresenceFixture } from '@/dev/fixtures/presenceFixture';
import { createReaderFixture } from '@/dev/fixtures/readerFixture';

import { requestAccessList } from './support/accessListClient';
import { callAsAccount, collectOutcomes, expectRefusal } from './support/callableClient';
import { readFields } from './support/storedDocuments';

const POOL_FIELDS = { bleName: 'VARCO-POOL', label: 'Pool', kind: 'turnstile' };

let centre;
let reader;

beforeEach(async () => {
  centre = await createCentreFixture();
  reader = await createReaderFixture(centre, { bleName: 'VARCO-MAIN' });
});
afterAll(closeAdminClients);

function saveReader(changes = {}, { staff } = centre) {
  return callAsAccount(staff, 'saveReader', { id: randomUUID(), ...POOL_FIELDS, ...changes });
}

function deleteReader({ staff } = centre) {
  return callAsAccount(staff, 'deleteReader', { readerId: reader.id });
}

function listReaderTokens({ staff } = centre) {
  return callAsAccount(staff, 'listReaderTokens', {});
}

describe('saveReader', () => {
  it("creates a reader in the caller's centre", async () => {
    const id = randomUUID();

    await saveReader({ id });

    expect(await readFields(`readers/${id}`)).toEqual({ ...POOL_FIELDS, centreId: centre.id });
  });

  it('edits a reader that keeps its bleName', async () => {
    await saveReader({ id: reader.id, bleName: reader.bleName, label: 'Front door' });

    expect((await readFields(`readers/${reader.id}`)).label).toBe('Front door');
  });

  it('keeps the token of an edited reader valid', async () => {
    await saveReader({ id: reader.id });

    expect((await requestAccessList(reader.token)).status).toBe(200);
  });

  it.each(['VARCO-MAIN', ' varco-main '])('refuses the used bleName %j', async (bleName) => {
    await expectRefusal(saveReader({ bleName }), 'bleNameInUse');
  });

  it('assigns a bleName to only one of two simultaneous requests', async () => {
    expect(await collectOutcomes([saveReader(), saveReader()])).toEqual([
      'bleNameInUse',
      'success',
    ]);
  });

  it('accepts a bleName that another centre uses', async () => {
    const otherCentre = await createCentreFixture();

    await expect(saveReader({ bleName: reader.bleName }, otherCentre)).resolves.toBeNull();
  });

  it('refuses a reader of another centre', async () => {
    await expectRefusal(saveReader({ id: reader.id }, await createCentreFixture()), 'notFound');
  });

  it('refuses a deleted reader', async () => {
    await deleteReader();

    await expectRefusal(saveReader({ id: reader.id }), 'notFound');
  });

  it('refuses a reader that another centre has deleted', async () => {
    await deleteReader();

    await expectRefusal(saveReader({ id: reader.id }, await createCentreFixture()), 'notFound');
  });
});

describe('deleteReader', () => {
  it('deletes the reader document', async () => {
    await deleteReader();

    expect(await readFields(`readers/${reader.id}`)).toBeUndefined();
  });

  it('invalidates the token', async () => {
    await deleteReader();

    expect((await requestAccessList(reader.token)).status).toBe(401);
  });

  it('accepts a repeat', async () => {
    await deleteReader();

    await expect(deleteReader()).resolves.toBeNull();
  });

  it('refuses a reader of another centre', async () => {
    await expectRefusal(deleteReader(await createCentreFixture()), 'notFound');
  });

  it('lets a member upload a presence that was queued before the deletion', async () => {
    const member = await createMemberFixture(centre);
    const queuedAt = Date.now();
    await deleteReader();

    const presence = await createPresenceFixture(member, reader, { at: queuedAt });

    expect(presence.readerId).toBe(reader.id);
  });

  it('lets no member of another centre upload a presence', async () => {
    const otherCentreMember = await createMemberFixture(await createCentreFixture());
    await deleteReader();

    await expectRefusal(createPresenceFixture(otherCentreMember, reader), 'notFound');
  });
});

describe('listReaderTokens', () => {
  it('returns the status of a token without its hash', async () => {
    expect(await listReaderTokens()).toEqual([
      {
        readerId: reader.id,
        issuedBy: centre.staff.userId,
        issuedAt: expect.any(Number),
        lastPolledAt: null,
      },
    ]);
  });

  it('returns the time of the last poll', async () => {
    await requestAccessList(reader.token);
    const { lastPolledAt } = await readFields(`readerTokens/${reader.id}`);

    expect(await listReaderTokens()).toMatchObject([{ lastPolledAt: lastPolledAt.toMillis() }]);
  });

  it('omits the tokens of another centre', async () => {
    expect(await listReaderTokens(await createCentreFixture())).toEqual([]);
  });
});
