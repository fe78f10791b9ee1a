import { z } from 'zod';

import { documentIdSchema, epochMsSchema, shortTextSchema } from '../common/fields';

export const readerSchema = z.object({
  id: documentIdSchema,
  centreId: documentIdSchema,
  bleName: shortTextSchema,
  label: shortTextSchema,
  kind: z.enum(['door', 'turnstile', 'clock']),
});
export type Reader = z.infer<typeof readerSchema>;
export type ReaderKind = Reader['kind'];

/** What staff may know of a reader's token. A reader without a token has no status. */
export const readerTokenStatusSchema = z.object({
  readerId: documentIdSchema,
  /** The user id of the staff account that received the token. */
  issuedBy: documentIdSchema,
  issuedAt: epochMsSchema,
  lastPolledAt: epochMsSchema.nullable(),
});
export type ReaderTokenStatus = z.infer<typeof readerTokenStatusSchema>;
