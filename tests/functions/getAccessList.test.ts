import { randomUUID } from 'node:crypto';

import { accessListPageSchema } from '@varco/domain/access/accessList';
import { hashSecret } from '@varco/domain/access/deviceCredential';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '@varco/domain/common/calendar';
import { Timestamp } from 'firebase-admin/firestore';

import { getFunctionUrl } from '@/dev/emulators';
import { closeAdminClients, getAdminContext } from '@/dev/fixtures/adminContext';
import { createCentreFixture } from '@/dev/fixtures/centreFixture';
import { createMemberFixture } from '@/dev/fixtures/memberFixture';
import { createReaderFixture } from '@/dev/fixtures/readerFixture';
import { ACCESS_LIST_PAGE_SIZE } from '@/functions/src/readers/readAccessListPage';

import { requestAccessList } from './support/accessListClient';
import { callAsAccount } from './support/callableClient';
import { readFields } from './support/storedDocuments';

let centre;
let reader;

beforeEach(async () => {
  centre = await createCentreFixture();
  reader = await createReaderFixture(centre);
});
afterAll(closeAdminClients);

async function fetchPage(cursor?: string) {
  const response = await requestAccessList(reader.token, cursor);
  return accessListPageSchema.parse(await response.json());
}

/** Writes credentials directly, because the handlers always use the commit time as `changedAt`. */
async function insertCredentials(credentialCount, changedAt) {
  const { firestore } = getAdminContext();
  const deviceCodes = Array.from({ length: credentialCount }, () => randomUUID());
  await firestore.runTransaction(async (transaction) => {
    for (const deviceCode of deviceCodes) {
      transaction.set(firestore.doc(`credentials/${deviceCode}`), {
        centreId: centre.id,
        deviceCode,
        isActive: false,
        changedAt,
      });
    }
  });
  return deviceCodes.sort();
}

function listDeviceCodes(...pages) {
  return pages.flatMap((page) => page.entries.map((entry) => entry.deviceCode));
}

describe('entries', () => {
  it('lists the secret hash of an active device', async () => {
    const { deviceCode, secret } = (await createMemberFixture(centre)).credential;

    expect((await fetchPage()).entries).toEqual([{ deviceCode, secretHash: hashSecret(secret) }]);
  });

  it.each(['pending', 'rejected', 'suspended'])(
    'lists a null hash for a %s member',
    async (status) => {
      const { deviceCode } = (await createMemberFixture(centre, { status })).credential;

      expect((await fetchPage()).entries).toEqual([{ deviceCode, secretHash: null }]);
    },
  );

  it('omits the devices of another centre', async () => {
    await createMemberFixture(await createCentreFixture());

    expect((await fetchPage()).entries).toEqual([]);
  });

  it('revokes a disabled device at the next poll', async () => {
    const { deviceCode } = (await createMemberFixture(centre)).credential;
    const { cursor } = await fetchPage();

    await callAsAccount(centre.staff, 'disableDevice', { deviceId: deviceCode });

    expect((await fetchPage(cursor)).entries).toEqual([{ deviceCode, secretHash: null }]);
  });
});

describe('cursor', () => {
  it('omits a change from more than 60 s before the previous poll', async () => {
    await insertCredentials(1, Timestamp.fromMillis(Date.now() - 2 * MINUTE_MS));
    const { cursor } = await fetchPage();

    expect((await fetchPage(cursor)).entries).toEqual([]);
  });

  it('includes a slow commit whose changedAt precedes the previous poll', async () => {
    const { cursor } = await fetchPage();
    const changedAt = Timestamp.fromMillis(Date.now() - 59 * SECOND_MS);
    const deviceCodes = await insertCredentials(1, changedAt);

    expect(listDeviceCodes(await fetchPage(cursor))).toEqual(deviceCodes);
  });

  it('returns each entry once when more than a page share one changedAt', async () => {
    const changedAt = new Timestamp(Timestamp.now().seconds, 123_456_000);
    const deviceCodes = await insertCredentials(ACCESS_LIST_PAGE_SIZE + 1, changedAt);

    const firstPage = await fetchPage();
    const secondPage = await fetchPage(firstPage.cursor);

    expect([firstPage.hasMore, secondPage.hasMore]).toEqual([true, false]);
    expect(listDeviceCodes(firstPage, secondPage)).toEqual(deviceCodes);
  });

  it('treats an empty cursor as the start of the list', async () => {
    const deviceCodes = await insertCredentials(1, Timestamp.fromMillis(Date.now() - DAY_MS));

    expect(listDeviceCodes(await fetchPage(''))).toEqual(deviceCodes);
  });

  it.each(['abc', '-1_0_', '999999999999_0_', '1_1000000000_', '1_0_a/b'])(
    'responds 400 to %s',
    async (cursor) => {
      expect((await requestAccessList(reader.token, cursor)).status).toBe(400);
    },
  );
});

describe('HTTP', () => {
  it('responds 401 without a token', async () => {
    expect((await fetch(getFunctionUrl('getAccessList'))).status).toBe(401);
  });

  it('responds 401 to an unknown token', async () => {
    expect((await requestAccessList(randomUUID())).status).toBe(401);
  });

  it('responds 405 to POST', async () => {
    expect((await fetch(getFunctionUrl('getAccessList'), { method: 'POST' })).status).toBe(405);
  });

  it('forbids caching', async () => {
    expect((await requestAccessList(reader.token)).headers.get('Cache-Control')).toBe('no-store');
  });
});

describe('poll time', () => {
  it('is recorded on the token document', async () => {
    await fetchPage();

    expect((await readFields(`readerTokens/${reader.id}`)).lastPolledAt).toBeInstanceOf(Timestamp);
  });

  it('does not change the reader document', async () => {
    const expectedFields = await readFields(`readers/${reader.id}`);

    await fetchPage();

    expect(await readFields(`readers/${reader.id}`)).toEqual(expectedFields);
  });
});
