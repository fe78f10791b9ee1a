import { z } from 'zod';

import {
  calendarDateSchema,
  documentIdSchema,
  emailSchema,
  shortTextSchema,
} from '../common/fields';
import { cardNumberSchema } from './cardNumber';
import { centreSchema } from './centre';
import { memberStatusSchema } from './member';
import { photoUrlSchema } from './photo';

export const accountCallables = {
  registerMember: {
    input: z.strictObject({
      name: shortTextSchema,
      birthDate: calendarDateSchema,
      centreId: documentIdSchema,
    }),
    output: z.null(),
  },
  updateMemberProfile: {
    /** An absent field is unchanged. A null `photoUrl` removes the photo. */
    input: z.strictObject({ name: shortTextSchema.optional(), photoUrl: photoUrlSchema.nullish() }),
    output: z.null(),
  },
  deleteAccount: { input: z.strictObject({}), output: z.null() },
  linkMember: {
    input: z.strictObject({
      memberId: documentIdSchema,
      cardNumber: cardNumberSchema,
      /** The code that staff checked. If another phone has renewed it since, the link is refused. */
      registrationCode: shortTextSchema.nullish(),
    }),
    output: z.null(),
  },
  updateCardNumber: {
    input: z.strictObject({ memberId: documentIdSchema, cardNumber: cardNumberSchema }),
    output: z.null(),
  },
  setMemberStatus: {
    input: z.strictObject({ memberId: documentIdSchema, status: memberStatusSchema }),
    output: z.null(),
  },
  createStaffAccount: {
    input: z.strictObject({ email: emailSchema }),
    output: z.object({ userId: documentIdSchema }),
  },
  deleteStaffAccount: { input: z.strictObject({ userId: documentIdSchema }), output: z.null() },
  updateCentre: { input: centreSchema.omit({ id: true }).strict(), output: z.null() },
};
