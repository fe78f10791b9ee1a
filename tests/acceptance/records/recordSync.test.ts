import '@/tests/support/acceptanceEnvironment';

import { randomUUID } from 'node:crypto';

import { waitFor } from '@testing-library/react-native';
import { DAY_MS, MINUTE_MS } from '@varco/domain/common/calendar';
import { Transaction } from 'firebase/firestore';

import { getFailureReason } from '@/api/BackendError';
import { getAdminContext } from '@/dev/fixtures/adminContext';
import { createCentreFixture } from '@/dev/fixtures/centreFixture';
import { createMemberAccount } from '@/dev/fixtures/memberFixture';
import { createDiaryEntryFixtures, createMeasurementFixtures } from '@/dev/fixtures/recordFixtures';
import { createEditableRemote } from '@/sync/records/editableRemote';
import { registerCleanup } from '@/tests/support/cleanup';
import { recordDocumentReads } from '@/tests/support/recordDocumentReads';
import { deferNextReply } from '@/tests/support/records/FakeRecordRemote';
import { MEASUREMENT_CONTENT, startMeasurementSync } from '@/tests/support/records/measurementSync';
import { signInClient } from '@/tests/support/testClients';

const EDIT_TIME = Date.parse('2026-03-10T10:00:00+01:00');
const INVALID_MASSES = { weightKg: 80, muscleMassKg: 50, fatMassKg: 40 };

let centre;
let member;
let id;

beforeAll(async () => {
  centre = await createCentreFixture();
});

beforeEach(async () => {
  member = await createMemberAccount(centre);
  id = randomUUID();
});

async function connectRemote(type = 'measurements') {
  return createEditableRemote(await signInClient(member), member.userId, type);
}

async function startPhone() {
  const { uploadRecord, downloadPage } = await connectRemote();
  const remote = { uploadRecord: jest.fn(uploadRecord), downloadPage };
  const phone = startMeasurementSync({ memberId: member.userId, remote });
  registerCleanup(phone.engine.stopSync);
  return phone;
}

async function listServerDocuments() {
  const collection = getAdminContext().firestore.collection('measurements');
  const snapshot = await collection.where('memberId', '==', member.userId).get();
  return snapshot.docs.map((document) => document.data());
}

function waitForStatuses(phone, expectedStatuses) {
  return waitFor(() =>
    expect(phone.listEntries().map(({ syncStatus }) => syncStatus)).toEqual(expectedStatuses),
  );
}

it('keeps one document when the reply to an upload is lost', async () => {
  const phone = await startPhone();
  const uploadRecord = phone.remote.uploadRecord.getMockImplementation();
  phone.remote.uploadRecord.mockImplementationOnce(async (record) => {
    await uploadRecord(record);
    throw new Error('connection reset');
  });

  await phone.saveMeasurement(id, { weightKg: 81 });
  await waitForStatuses(phone, ['synced']);

  expect(phone.remote.uploadRecord).toHaveBeenCalledTimes(2);
  expect(await listServerDocuments()).toMatchObject([{ weightKg: 81 }]);
});

it('uploads an edit made while the earlier version is uploading', async () => {
  const phone = await startPhone();
  const sendReply = deferNextReply(phone.remote.uploadRecord);
  await phone.saveMeasurement(id, { weightKg: 81 });
  await waitFor(() => expect(phone.remote.uploadRecord).toHaveBeenCalled());

  await phone.saveMeasurement(id, { weightKg: 82 });
  sendReply();
  await waitForStatuses(phone, ['synced']);

  expect(await listServerDocuments()).toMatchObject([{ weightKg: 82 }]);
});

it('keeps a record deleted on both phones when an earlier offline edit uploads', async () => {
  const [editingPhone, deletingPhone] = await Promise.all([startPhone(), startPhone()]);
  await editingPhone.saveMeasurement(id, { weightKg: 81 }, EDIT_TIME - MINUTE_MS);
  await waitForStatuses(editingPhone, ['synced']);
  editingPhone.networkMonitor.setConnected(false);
  await editingPhone.saveMeasurement(id, { weightKg: 82 }, EDIT_TIME);
  await deletingPhone.engine.refreshRecords();
  await deletingPhone.deleteMeasurement(id, EDIT_TIME + 5 * MINUTE_MS);
  await waitForStatuses(deletingPhone, ['synced']);

  editingPhone.networkMonitor.setConnected(true);
  await waitForStatuses(editingPhone, ['synced']);
  await deletingPhone.engine.refreshRecords();

  expect(editingPhone.listEntries()).toMatchObject([{ record: { isDeleted: true } }]);
  expect(deletingPhone.listEntries()).toEqual(editingPhone.listEntries());
});

it('downloads a diary entry exactly as it was uploaded', async () => {
  const sets = [{ exerciseId: 'squat', reps: 8, loadKg: 62.5 }];
  const [entry] = await createDiaryEntryFixtures(member, [{ date: '2026-03-10', sets }]);
  const editedEntry = {
    ...entry,
    note: 'Più pesante',
    createdAt: EDIT_TIME + 999,
    updatedAt: entry.updatedAt + 1,
  };
  const remote = await connectRemote('diaryEntries');

  await remote.uploadRecord(editedEntry);

  expect((await remote.downloadPage(null)).records).toEqual([editedEntry]);
});

it('reads only the new record in the download that follows a save', async () => {
  const history = Array(50).fill(MEASUREMENT_CONTENT);
  await createMeasurementFixtures(member, history, { syncedAt: Date.now() - DAY_MS });
  const phone = await startPhone();
  await phone.engine.refreshRecords();
  await phone.saveMeasurement(id, { weightKg: 81 });
  await waitForStatuses(phone, Array(history.length + 1).fill('synced'));
  const documentReads = recordDocumentReads();

  await phone.engine.refreshRecords();

  expect(documentReads.listDocumentIds('measurements')).toEqual([id]);
});

describe('when the rules deny an upload', () => {
  it('keeps an invalid record on the phone and uploads the next one', async () => {
    const phone = await startPhone();

    await phone.saveMeasurement(id, INVALID_MASSES);
    await phone.saveMeasurement(randomUUID(), { weightKg: 81 });
    await waitForStatuses(phone, ['synced', 'refused']);

    expect(phone.listEntries()[1]).toMatchObject({
      record: INVALID_MASSES,
      refusalReason: 'invalidInput',
    });
  });

  it('uploads the record once it is corrected', async () => {
    const phone = await startPhone();
    await phone.saveMeasurement(id, INVALID_MASSES);
    await waitForStatuses(phone, ['refused']);

    await phone.saveMeasurement(id, { ...INVALID_MASSES, fatMassKg: 14 });
    await waitForStatuses(phone, ['synced']);

    expect(await listServerDocuments()).toMatchObject([{ fatMassKg: 14 }]);
  });
});

describe('when the server changes between the read and the commit of an upload', () => {
  async function uploadDuringChange(changeServer) {
    const [record] = await createMeasurementFixtures(member, [MEASUREMENT_CONTENT]);
    const getSpy = jest.spyOn(Transaction.prototype, 'get');
    getSpy.mockImplementation(async function readThenChangeServer(reference) {
      getSpy.mockRestore();
      const snapshot = await this.get(reference);
      await changeServer(record);
      return snapshot;
    });
    return (await connectRemote()).uploadRecord({ ...record, updatedAt: record.updatedAt + 1 });
  }

  it("adopts another phone's later edit", async () => {
    const otherRemote = await connectRemote();

    const serverRecord = await uploadDuringChange((record) =>
      otherRemote.uploadRecord({ ...record, weightKg: 83, updatedAt: record.updatedAt + 2 }),
    );

    expect(serverRecord.weightKg).toBe(83);
  });

  it('reports a revoked caller as permissionDenied, which is retried', async () => {
    const { firestore } = getAdminContext();

    const upload = uploadDuringChange(() =>
      firestore.runTransaction(async (transaction) => {
        transaction.delete(firestore.doc(`users/${member.userId}`));
      }),
    );

    expect(await upload.catch(getFailureReason)).toBe('permissionDenied');
  });
});
