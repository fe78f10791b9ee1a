import { Timestamp } from 'firebase-admin/firestore';
import { z } from 'zod';

/** A position in the order `(changedAt, deviceCode)`. A page starts after it. */
export interface AccessListCursor {
  changedAt: Timestamp;
  deviceCode: string;
}

const INITIAL_CURSOR = '0_0_';

/** Keeps nanoseconds: a cursor rounded to milliseconds would return its own entry again. */
export function formatCursor({ changedAt, deviceCode }: AccessListCursor): string {
  return `${changedAt.seconds}_${changedAt.nanoseconds}_${deviceCode}`;
}

/** Parses the output of `formatCursor`. A missing or empty cursor is the start of the list. */
export const cursorSchema = z
  .string()
  // The digit counts keep both numbers within the range of a Timestamp.
  .regex(/^(\d{1,11}_\d{1,9}_[0-9a-f-]{0,36})?$/)
  .optional()
  .transform((text): AccessListCursor => {
    const [seconds, nanoseconds, deviceCode = ''] = (text || INITIAL_CURSOR).split('_');
    return { changedAt: new Timestamp(Number(seconds), Number(nanoseconds)), deviceCode };
  });
