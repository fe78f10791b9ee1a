import { randomUUID } from 'node:crypto';

import { DAY_MS } from '@varco/domain/common/calendar';
import { Query, Timestamp } from 'firebase-admin/firestore';

import { createCallerContext, getAdminContext } from '@/dev/fixtures/adminContext';
import { createCentreFixture } from '@/dev/fixtures/centreFixture';
import { createReaderFixture } from '@/dev/fixtures/readerFixture';
import { hashText } from '@/functions/src/common/crypto';
import { runTransaction } from '@/functions/src/common/runTransaction';
import { setCredentialActive } from '@/functions/src/devices/deviceWrites';
import { formatCursor } from '@/functions/src/readers/accessListCursor';
import { handleGetAccessList } from '@/functions/src/readers/getAccessList';

import { createIsolatedProject } from './support/isolatedProject';

const WRITE_BATCH_SIZE = 500;
const ACTIVATION_TIME = Timestamp.fromMillis(Date.now() - DAY_MS);

/** Writes the credential of each member, which is all that the access list stores about one. */
async function insertActiveCredentials(centre, deviceCodes) {
  for (let offset = 0; offset < deviceCodes.length; offset += WRITE_BATCH_SIZE) {
    await runTransaction(getAdminContext(), async ({ firestore, transaction }) => {
      for (const deviceCode of deviceCodes.slice(offset, offset + WRITE_BATCH_SIZE)) {
        transaction.set(firestore.doc(`credentials/${deviceCode}`), {
          centreId: centre.id,
          memberId: randomUUID(),
          deviceCode,
          secretHash: hashText(deviceCode),
          isActive: true,
          changedAt: ACTIVATION_TIME,
        });
      }
    });
  }
}

/** Returns the response body, with the number of documents that Firestore returned to the handler. */
async function pollAccessList(reader, cursor) {
  const context = getAdminContext();
  const querySpy = jest.spyOn(Query.prototype, 'get');
  // `DocumentReference.get` reads through `getAll`.
  const lookupSpy = jest.spyOn(context.firestore, 'getAll');
  const request = { method: 'GET', query: { cursor }, get: () => `Bearer ${reader.token}` };
  const response = { set: jest.fn(), json: jest.fn() };

  await handleGetAccessList(context, request, response);

  const snapshots = await Promise.all(querySpy.mock.results.map((result) => result.value));
  const readCount =
    snapshots.flatMap(({ docs }) => docs).length + lookupSpy.mock.calls.flat().length;
  jest.restoreAllMocks();
  return { ...response.json.mock.lastCall[0], readCount };
}

describe.each([1000, 10_000])('with %i members', (memberCount) => {
  const deviceCodes = Array.from({ length: memberCount }, () => randomUUID()).sort();
  let deleteProject;
  let centre;
  let reader;
  let cursor;

  beforeAll(async () => {
    deleteProject = createIsolatedProject();
    centre = await createCentreFixture();
    reader = await createReaderFixture(centre);
    await insertActiveCredentials(centre, deviceCodes);
    const lastPageCursor = formatCursor({
      changedAt: ACTIVATION_TIME,
      deviceCode: deviceCodes.at(-2),
    });
    ({ cursor } = await pollAccessList(reader, lastPageCursor));
  });
  afterAll(() => deleteProject());

  it('a poll reads only the reader token and the changed credential', async () => {
    const [deviceCode] = deviceCodes;
    await runTransaction(createCallerContext(centre.staff), async (context) =>
      setCredentialActive(context, deviceCode, false),
    );

    expect(await pollAccessList(reader, cursor)).toMatchObject({
      entries: [{ deviceCode, secretHash: null }],
      readCount: 2,
    });
  });
});
