import '@/tests/support/acceptanceEnvironment';

import { randomUUID } from 'node:crypto';

import { DAY_MS, SECOND_MS } from '@varco/domain/common/calendar';
import { Timestamp } from 'firebase-admin/firestore';

import { fetchPresencePage } from '@/api/presences';
import { RECORD_PAGE_SIZE } from '@/api/recordPages';
import { getAdminContext } from '@/dev/fixtures/adminContext';
import { createCentreFixture } from '@/dev/fixtures/centreFixture';
import { createMemberFixture } from '@/dev/fixtures/memberFixture';
import { signInClient } from '@/tests/support/testClients';

// Has microseconds, as a server timestamp does.
const YESTERDAY = new Timestamp(Math.floor((Date.now() - DAY_MS) / SECOND_MS), 123_456_000);

let member;
let firebase;

beforeEach(async () => {
  member = await createMemberFixture(await createCentreFixture());
  firebase = await signInClient(member);
});

async function writePresences(presenceCount, syncedAt) {
  const { firestore } = getAdminContext();
  const ids = Array.from({ length: presenceCount }, () => randomUUID());
  await firestore.runTransaction(async (transaction) => {
    for (const id of ids) {
      transaction.set(firestore.doc(`presences/${id}`), {
        memberId: member.id,
        centreId: member.centreId,
        deviceId: member.credential.deviceCode,
        readerId: 'reader',
        at: syncedAt,
        result: 'granted',
        method: 'tap',
        syncedAt,
      });
    }
  });
  return ids.sort();
}

async function downloadPresences(startCursor = null) {
  const ids = [];
  let page = { cursor: startCursor, hasMore: true };
  while (page.hasMore) {
    page = await fetchPresencePage(firebase, member.id, page.cursor);
    ids.push(...page.records.map(({ id }) => id));
  }
  return { ids, cursor: page.cursor };
}

it('reads each document once when more than a page share one syncedAt', async () => {
  const expectedIds = await writePresences(RECORD_PAGE_SIZE + 1, YESTERDAY);

  expect((await downloadPresences()).ids).toEqual(expectedIds);
});

it('reads nothing again of a history that was uploaded at once long ago', async () => {
  await writePresences(RECORD_PAGE_SIZE, YESTERDAY);
  const { cursor } = await downloadPresences();

  expect((await downloadPresences(cursor)).ids).toEqual([]);
});

it('reads a document that commits after a later one was downloaded', async () => {
  const now = Date.now();
  await writePresences(1, Timestamp.fromMillis(now));
  const { cursor } = await downloadPresences();

  const [lateId] = await writePresences(1, Timestamp.fromMillis(now - 59 * SECOND_MS));

  expect((await downloadPresences(cursor)).ids).toContain(lateId);
});
