import { z } from 'zod';

import { wellFormedTextCheck } from '../common/fields';
import { createIssueOptions } from '../common/validationCode';

export const MAX_CARD_NUMBER_LENGTH = 32;

/** Returns the form in which card numbers are compared: no case, spaces or hyphens. */
export function normalizeCardNumber(cardNumber: string): string {
  return cardNumber.toLowerCase().replace(/[\s\u2010-\u2015\u2212-]/g, '');
}

export const cardNumberSchema = z
  .string()
  .trim()
  .min(1)
  .max(MAX_CARD_NUMBER_LENGTH)
  .check(wellFormedTextCheck)
  .refine((cardNumber) => /[a-z0-9]/i.test(cardNumber), createIssueOptions('invalidCardNumber'));
