import { z } from 'zod';

import { createIssueOptions } from './validationCode';

export const MAX_SHORT_TEXT_LENGTH = 80;
export const MAX_LONG_TEXT_LENGTH = 2000;
const MAX_EMAIL_LENGTH = 254;

/** With the `u` flag, a surrogate pair is one code point and does not match. */
const LONE_SURROGATE_PATTERN = /[\uD800-\uDFFF]/u;

/** A length limit can cut an emoji in half. The rest has no UTF-8 form, so Firestore rejects it. */
export const wellFormedTextCheck = z.refine<string>(
  (text) => !LONE_SURROGATE_PATTERN.test(text),
  createIssueOptions('invalidCharacter'),
);

/** Limits an ISO date or instant to 2000–2099, well within the range of a Firestore Timestamp. */
export const scheduleYearCheck = z.refine<string>(
  (text) => text.startsWith('20'),
  createIssueOptions('invalidDate'),
);

/** Excludes `/` and Firestore's reserved `__…__` form, so an id addresses exactly one document. */
export const documentIdSchema = z.string().regex(/^[A-Za-z0-9][\w-]{0,199}$/);

/** A required single-line text: a name, title, room or label. Whitespace runs become one space. */
export const shortTextSchema = z
  .string()
  .overwrite((text) => text.replace(/\s+/g, ' ').trim())
  .min(1)
  .max(MAX_SHORT_TEXT_LENGTH)
  .check(wellFormedTextCheck);

/** An optional multi-line text: a note or cues. */
export const longTextSchema = z
  .string()
  .trim()
  .max(MAX_LONG_TEXT_LENGTH)
  .check(wellFormedTextCheck);

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .min(1)
  .max(MAX_EMAIL_LENGTH)
  .pipe(z.email());

/** A day with no timezone, as `YYYY-MM-DD`. String order is chronological order. */
export const calendarDateSchema = z.iso.date();
export type CalendarDate = z.infer<typeof calendarDateSchema>;

const firestoreTimestampSchema = z
  .object({ seconds: z.number(), nanoseconds: z.number() })
  .transform(({ seconds, nanoseconds }) => seconds * 1000 + Math.floor(nanoseconds / 1e6));

/** Reads a Firestore Timestamp of either SDK, or a stored number, as epoch milliseconds. */
export const epochMsSchema = z.union([z.number(), firestoreTimestampSchema]);
export type EpochMs = z.infer<typeof epochMsSchema>;

/** Returns a schema for exactly `byteCount` bytes in lowercase hexadecimal. */
export function createHexSchema(byteCount: number): z.ZodString {
  return z.string().regex(new RegExp(`^[0-9a-f]{${byteCount * 2}}$`));
}
