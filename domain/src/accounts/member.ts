import { z } from 'zod';

import { calendarDateSchema, documentIdSchema, epochMsSchema } from '../common/fields';

export const memberStatusSchema = z.enum(['pending', 'active', 'rejected', 'suspended']);
export type MemberStatus = z.infer<typeof memberStatusSchema>;

export const memberSchema = z.object({
  /** Equal to `userId`. */
  id: documentIdSchema,
  userId: documentIdSchema,
  centreId: documentIdSchema,
  name: z.string(),
  birthDate: calendarDateSchema,
  photoUrl: z.string().nullable(),
  registrationCode: z.string(),
  cardNumber: z.string().nullable(),
  status: memberStatusSchema,
  createdAt: epochMsSchema,
});
export type Member = z.infer<typeof memberSchema>;
