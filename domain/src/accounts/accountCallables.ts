import { z } from 'zod';

import {
  calendarDateSchema,
  documentIdSchema,
  emailSchema,
  shortTextSchema,
} from '../common/fields';
import { cardNumberSchema } from './cardNumber';
import { memberStatusSchema } from './member';

export const accountCallables = {
  registerMember: {
    input: z.strictObject({
      name: shortTextSchema,
      birthDate: calendarDateSchema,
      centreId: documentIdSchema,
    }),
    output: z.null(),
  },
  linkMember: {
    input: z.strictObject({
      memberId: documentIdSchema,
      cardNumber: cardNumberSchema,
      /** The code that staff checked. If another phone has renewed it since, the link is refused. */
      registrationCode: shortTextSchema.nullish(),
    }),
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
};
