import type { z } from 'zod';

import { readerSchema, type Reader } from './reader';

export const readerFormSchema = readerSchema.pick({ label: true, bleName: true, kind: true });
export type ReaderFormValues = z.infer<typeof readerFormSchema>;

export function getReaderFormValues(reader?: Reader): ReaderFormValues {
  if (!reader) return { label: '', bleName: '', kind: 'door' };
  return { label: reader.label, bleName: reader.bleName, kind: reader.kind };
}
