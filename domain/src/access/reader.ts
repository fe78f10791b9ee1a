import { z } from 'zod';

import { documentIdSchema, shortTextSchema } from '../common/fields';

export const readerSchema = z.object({
  id: documentIdSchema,
  centreId: documentIdSchema,
  bleName: shortTextSchema,
  label: shortTextSchema,
  kind: z.enum(['door', 'turnstile', 'clock']),
});
export type Reader = z.infer<typeof readerSchema>;
export type ReaderKind = Reader['kind'];
