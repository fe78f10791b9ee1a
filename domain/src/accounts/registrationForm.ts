import { z } from 'zod';

import {
  documentIdSchema,
  emailSchema,
  shortTextSchema,
  type CalendarDate,
} from '../common/fields';
import { createBirthDatePartsSchema, type BirthDateParts } from './birthDateParts';

export const MIN_PASSWORD_LENGTH = 8;
/** The limit of Firebase Authentication. */
const MAX_PASSWORD_LENGTH = 4096;

export interface RegistrationFormValues {
  name: string;
  email: string;
  password: string;
  birthDate: BirthDateParts;
  centreId: string;
}

export interface Registration extends Omit<RegistrationFormValues, 'birthDate'> {
  birthDate: CalendarDate;
}

interface RegistrationContext {
  today: CalendarDate;
  /** True for an interrupted registration, whose form hides `email` and `password`. */
  hasAccount: boolean;
}

const newPasswordSchema = z.string().min(MIN_PASSWORD_LENGTH).max(MAX_PASSWORD_LENGTH);

export function createRegistrationFormSchema({
  today,
  hasAccount,
}: RegistrationContext): z.ZodType<Registration, RegistrationFormValues> {
  return z.object({
    name: shortTextSchema,
    email: hasAccount ? z.string() : emailSchema,
    password: hasAccount ? z.string() : newPasswordSchema,
    birthDate: createBirthDatePartsSchema(today),
    centreId: documentIdSchema,
  });
}
