import type { z } from 'zod';

import { RefusalError } from './RefusalError';

/** An oversized array can have thousands of issues. */
const MAX_REPORTED_ISSUE_COUNT = 10;

function formatIssue(issue: z.core.$ZodIssue): string {
  const field = issue.path.join('.') || 'input';
  const validationCode: unknown = issue.code === 'custom' ? issue.params?.validationCode : null;
  return `${field}: ${typeof validationCode === 'string' ? validationCode : issue.message}`;
}

/** Refuses with `invalidInput`. The message omits the values, because one may be a key. */
export function parseInput<Input>(schema: z.ZodType<Input>, data: unknown): Input {
  const result = schema.safeParse(data);
  if (result.success) return result.data;
  const issues = result.error.issues.slice(0, MAX_REPORTED_ISSUE_COUNT);
  throw new RefusalError('invalidInput', issues.map(formatIssue).join('; '));
}
