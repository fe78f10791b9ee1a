import type { RecordPage, SyncCursor } from '@varco/domain/common/syncCursor';

/** The server side of one record type. */
export interface RecordRemote<Data> {
  /**
   * Must be safe to repeat. Resolves with the copy that the server now holds, which the phone
   * adopts: `record` itself, or a later edit from another phone.
   */
  uploadRecord(record: Data): Promise<Data>;
  /** A null `cursor` requests the first page of the whole history. */
  downloadPage(cursor: SyncCursor | null): Promise<RecordPage<Data>>;
}
