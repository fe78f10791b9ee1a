import { z } from 'zod';

const denialReasonSchema = z.enum([
  'unknownDevice',
  'invalidSignature',
  'clockSkew',
  'nonceReused',
]);
export type DenialReason = z.infer<typeof denialReasonSchema>;

export const readerReplySchema = z.object({
  result: z.enum(['granted', 'denied']),
  /** A reason outside `denialReasonSchema` reads as absent, so the result still counts. */
  reason: denialReasonSchema.optional().catch(undefined),
});
export type ReaderReply = z.infer<typeof readerReplySchema>;
