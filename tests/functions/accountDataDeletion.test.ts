import { hashSecret } from '@varco/domain/access/deviceCredential';
import { DAY_MS } from '@varco/domain/common/calendar';

import { createCallerContext, getAdminContext } from '@/dev/fixtures/adminContext';
import { createBookingFixture } from '@/dev/fixtures/bookingFixture';
import { createCentreFixture } from '@/dev/fixtures/centreFixture';
import { createDeviceFixture } from '@/dev/fixtures/deviceFixture';
import { createLessonFixture } from '@/dev/fixtures/lessonFixture';
import { createMemberFixture } from '@/dev/fixtures/memberFixture';
import { createPresenceFixture } from '@/dev/fixtures/presenceFixture';
import { createProgrammeFixture } from '@/dev/fixtures/programmeFixture';
import { createReaderFixture } from '@/dev/fixtures/readerFixture';
import { createDiaryEntryFixtures, createMeasurementFixtures } from '@/dev/fixtures/recordFixtures';
import { handleResumeAccountDeletions } from '@/functions/src/accounts/accountDeletions';
import { handleDeleteAccount } from '@/functions/src/accounts/deleteAccount';
import { DELETION_PAGE_SIZE } from '@/functions/src/accounts/deleteMemberData';
import { handleRegisterMember } from '@/functions/src/members/registerMember';

import { expectRefusal } from './support/callableClient';
import { createIsolatedProject } from './support/isolatedProject';
import { readLesson } from './support/lessonClient';
import { readFields } from './support/storedDocuments';

const MEASUREMENT = { date: '2026-03-02', weightKg: 70 };
const DIARY_ENTRY = { date: '2026-03-02', sets: [{ exerciseId: 'squat', reps: 8, loadKg: 60 }] };
/** The start, one page of each of seven collections, the documents keyed by member, and the marker. */
const DELETION_TRANSACTION_COUNT = 10;

let deleteProject;
let centre;
let reader;
let lessons;
let member;

beforeAll(async () => {
  deleteProject = createIsolatedProject();
  centre = await createCentreFixture();
  reader = await createReaderFixture(centre);
});
beforeEach(async () => {
  lessons = [
    await createLessonFixture(centre, { startAt: Date.now() - DAY_MS }),
    await createLessonFixture(centre, { startAt: Date.now() + DAY_MS }),
  ];
  member = await createMemberWithHistory('Ottavia Zanetti');
});
afterEach(async () => {
  jest.restoreAllMocks();
  await deleteAccount();
});
afterAll(() => deleteProject());

async function createMemberWithHistory(name) {
  const newMember = await createMemberFixture(centre, { name });
  await createDeviceFixture(newMember);
  await createPresenceFixture(newMember, reader);
  await createProgrammeFixture(centre, newMember);
  await createDiaryEntryFixtures(newMember, [DIARY_ENTRY]);
  await createMeasurementFixtures(newMember, [MEASUREMENT]);
  for (const lesson of lessons) await createBookingFixture(lesson, newMember);
  return newMember;
}

function deleteAccount() {
  return handleDeleteAccount(createCallerContext(member));
}

/** Scans the id and fields of every document in the project for a value that identifies the member. */
async function listCollectionsWithPersonalData({ userId, name, email, cardNumber, credential }) {
  const personalValues = [userId, name, email, cardNumber, hashSecret(credential.secret)];
  const collections = await getAdminContext().firestore.listCollections();
  const snapshots = await Promise.all(collections.map((collection) => collection.get()));
  const collectionNames = snapshots
    .flatMap((snapshot) => snapshot.docs)
    .filter((document) => {
      const json = JSON.stringify([document.id, document.data()]);
      return personalValues.some((value) => json.includes(value));
    })
    .map((document) => document.ref.parent.id);
  return [...new Set(collectionNames)].sort();
}

async function interruptDeletion(committedTransactionCount) {
  const { firestore } = getAdminContext();
  const runTransaction = firestore.runTransaction.bind(firestore);
  const spy = jest.spyOn(firestore, 'runTransaction');
  spy.mockImplementation((applyChanges) =>
    spy.mock.calls.length > committedTransactionCount
      ? Promise.reject(new Error('interrupted'))
      : runTransaction(applyChanges),
  );
  await expect(deleteAccount()).rejects.toThrow('interrupted');
  spy.mockRestore();
}

it('starts with personal data in every collection that can hold it', async () => {
  expect(await listCollectionsWithPersonalData(member)).toEqual([
    'bookings',
    'cardNumbers',
    'credentials',
    'devices',
    'diaryEntries',
    'measurements',
    'memberLocks',
    'members',
    'presences',
    'programmeActivations',
    'programmes',
    'users',
  ]);
});

it('leaves no personal data in any collection', async () => {
  await deleteAccount();

  expect(await listCollectionsWithPersonalData(member)).toEqual([]);
});

it('deletes a history of several pages', async () => {
  await createMeasurementFixtures(member, Array(2 * DELETION_PAGE_SIZE + 1).fill(MEASUREMENT));

  await deleteAccount();

  expect(await listCollectionsWithPersonalData(member)).toEqual([]);
});

it('keeps the data of another member', async () => {
  const otherMember = await createMemberWithHistory('Bruno Conti');
  const expectedCollections = await listCollectionsWithPersonalData(otherMember);

  await deleteAccount();

  expect(await listCollectionsWithPersonalData(otherMember)).toEqual(expectedCollections);
});

describe('after an interruption', () => {
  it.each(Array.from({ length: DELETION_TRANSACTION_COUNT - 1 }, (_, index) => index + 1))(
    'the scheduler completes a deletion that stopped after transaction %i',
    async (committedTransactionCount) => {
      await interruptDeletion(committedTransactionCount);

      await handleResumeAccountDeletions(getAdminContext());

      expect(await listCollectionsWithPersonalData(member)).toEqual([]);
    },
  );

  it('the scheduler deletes an Auth account whose deletion failed', async () => {
    const { auth } = getAdminContext();
    jest.spyOn(auth, 'deleteUser').mockRejectedValueOnce(new Error('interrupted'));
    await expect(deleteAccount()).rejects.toThrow('interrupted');

    await handleResumeAccountDeletions(getAdminContext());

    await expect(auth.getUser(member.userId)).rejects.toHaveProperty('code', 'auth/user-not-found');
  });

  it('a repeated call completes the deletion', async () => {
    await interruptDeletion(1);

    await deleteAccount();

    expect(await listCollectionsWithPersonalData(member)).toEqual([]);
  });

  it('a repeated call and the scheduler together subtract each booking once', async () => {
    await interruptDeletion(4);

    await Promise.all([deleteAccount(), handleResumeAccountDeletions(getAdminContext())]);

    expect(await Promise.all(lessons.map(readLesson))).toMatchObject([
      { bookedCount: 0 },
      { bookedCount: 0 },
    ]);
  });

  it('the credential is already revoked', async () => {
    await interruptDeletion(1);

    expect((await readFields(`credentials/${member.credential.deviceCode}`)).isActive).toBe(false);
  });

  it('the account cannot register again', async () => {
    const { name, birthDate, centreId } = member;
    jest
      .spyOn(getAdminContext().auth, 'deleteUser')
      .mockRejectedValueOnce(new Error('interrupted'));
    await expect(deleteAccount()).rejects.toThrow('interrupted');

    await expectRefusal(
      handleRegisterMember(createCallerContext(member), { name, birthDate, centreId }),
      'unauthenticated',
    );
  });
});
