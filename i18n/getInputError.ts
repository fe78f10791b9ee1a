import type { TFunction } from 'i18next';
import type { z } from 'zod';

import { translateIssue } from './translateIssue';

/** Validates a field that belongs to no form. Returns undefined if `schema` accepts `text`. */
export function getInputError(t: TFunction, schema: z.ZodType, text: string): string | undefined {
  const { error } = schema.safeParse(text, { error: (issue) => translateIssue(t, issue) });
  return error?.issues[0]?.message;
}
