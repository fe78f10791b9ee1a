import { editableRecordSchema } from '@varco/domain/common/editableRecord';
import { serializeRecord, type TimestampedRecord } from '@varco/domain/common/recordDocument';
import { isLaterVersion } from '@varco/domain/common/recordVersion';
import {
  doc,
  getDocFromServer,
  runTransaction,
  serverTimestamp,
  type DocumentSnapshot,
  type Transaction,
} from 'firebase/firestore';
import type { z } from 'zod';

import { awaitResponse } from './awaitResponse';
import { BackendError, getFailureReason } from './BackendError';
import { parseDocument } from './documents';
import type { FirebaseClients } from './firebaseClients';

const versionSchema = editableRecordSchema.pick({ updatedAt: true });

interface RecordWriteRequest<Data> {
  collectionName: string;
  schema: z.ZodType<Data>;
  record: Data;
}

/**
 * Writes `record` unless the server holds the same or a later edit, and resolves with the copy that
 * the server then holds. Rejects with `invalidInput` when the rules deny the record's content.
 */
export async function writeEditableRecord<Data extends TimestampedRecord>(
  { firestore }: FirebaseClients,
  { collectionName, schema, record }: RecordWriteRequest<Data>,
): Promise<Data> {
  const reference = doc(firestore, collectionName, record.id);
  let wasReadAllowed = false;

  function findSupersedingRecord(snapshot: DocumentSnapshot): Data | null {
    const isLater = isLaterVersion(record, parseDocument(snapshot, versionSchema));
    return isLater ? null : parseDocument(snapshot, schema);
  }

  async function writeLaterVersion(transaction: Transaction): Promise<Data> {
    const serverRecord = findSupersedingRecord(await transaction.get(reference));
    wasReadAllowed = true;
    if (serverRecord) return serverRecord;
    transaction.set(reference, { ...serializeRecord(record), syncedAt: serverTimestamp() });
    return record;
  }

  try {
    return await awaitResponse(runTransaction(firestore, writeLaterVersion));
  } catch (error) {
    if (!wasReadAllowed || getFailureReason(error) !== 'permissionDenied') throw error;
    // The rules deny a commit for its caller, for a later edit that was committed first, or for its
    // content, all with one code. This read fails in the first case and reveals the second.
    const serverRecord = findSupersedingRecord(await awaitResponse(getDocFromServer(reference)));
    if (serverRecord) return serverRecord;
    const message = `path=${reference.path}: the rules denied the content`;
    throw new BackendError('invalidInput', message, { cause: error });
  }
}
