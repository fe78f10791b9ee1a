import { z } from 'zod';

import { shortTextSchema } from '../common/fields';
import { photoUrlSchema } from './photo';

export const profileFormSchema = z.object({
  name: shortTextSchema,
  photoUrl: photoUrlSchema.nullable(),
});
export type ProfileFormValues = z.infer<typeof profileFormSchema>;
