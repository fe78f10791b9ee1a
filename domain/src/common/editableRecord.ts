import { z } from 'zod';

import { documentIdSchema, epochMsSchema } from './fields';

/** The fields of every record that its owner edits on the phone and syncs. */
export const editableRecordSchema = z.object({
  id: documentIdSchema,
  memberId: documentIdSchema,
  /** The edit time. Of two versions, the later one wins. */
  updatedAt: epochMsSchema,
  isDeleted: z.literal(false),
});
export type EditableRecord = z.infer<typeof editableRecordSchema>;

/** Replaces a deleted record, so that other phones learn of the deletion. It has no content. */
export const tombstoneSchema = editableRecordSchema.extend({ isDeleted: z.literal(true) });
export type Tombstone = z.infer<typeof tombstoneSchema>;

/** The fields that a form supplies. */
export type RecordContent<Data extends EditableRecord> = Omit<Data, keyof EditableRecord>;
