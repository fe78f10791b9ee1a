import type { ValidationParams } from '@varco/domain/common/validationCode';
import type { TFunction } from 'i18next';
import type { z } from 'zod';

/** Returns the message that a form shows under the field that has `issue`. */
export function translateIssue(t: TFunction, issue: z.core.$ZodRawIssue): string {
  switch (issue.code) {
    case 'too_small': {
      if (issue.input === '') return t('validation.required');
      const key = issue.origin === 'string' ? 'validation.tooShort' : 'validation.tooSmall';
      return t(key, { limit: issue.minimum });
    }
    case 'too_big': {
      const key = issue.origin === 'string' ? 'validation.tooLong' : 'validation.tooBig';
      return t(key, { limit: issue.maximum });
    }
    case 'custom': {
      const { validationCode, values } = issue.params as ValidationParams;
      return t(`validation.${validationCode}`, { replace: values });
    }
    default:
      if ((issue.input ?? '') === '') return t('validation.required');
      return t(issue.format === 'email' ? 'validation.invalidEmail' : 'validation.invalidValue');
  }
}
