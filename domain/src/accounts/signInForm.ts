import { z } from 'zod';

import { emailSchema } from '../common/fields';

export const signInFormSchema = z.object({
  email: emailSchema,
  // Not trimmed: leading and trailing spaces are part of a password.
  password: z.string().min(1),
});

export const passwordResetFormSchema = signInFormSchema.pick({ email: true });

export const reauthenticationFormSchema = signInFormSchema.pick({ password: true });
