import { z } from 'zod';

import { documentIdSchema } from '../common/fields';

export const userSchema = z.object({
  id: documentIdSchema,
  email: z.string(),
  role: z.enum(['member', 'staff']),
  centreId: documentIdSchema,
});
export type User = z.infer<typeof userSchema>;
