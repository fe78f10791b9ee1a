import type { EpochMs } from './fields';

export interface TimestampedRecord {
  id: string;
  updatedAt: EpochMs;
  createdAt?: EpochMs;
}

/** Returns a record's document fields, except `syncedAt`. Both SDKs store a Date as a Timestamp. */
export function serializeRecord(record: TimestampedRecord): Record<string, unknown> {
  const { id: _id, updatedAt, createdAt, ...fields } = record;
  return {
    ...fields,
    updatedAt: new Date(updatedAt),
    ...(createdAt !== undefined && { createdAt: new Date(createdAt) }),
  };
}
