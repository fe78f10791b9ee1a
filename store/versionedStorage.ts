import { z } from 'zod';

/** The shape of a stored value. A change to `schema` that old values fail needs a new `version` and a migration. */
export interface StorageFormat<Value> {
  version: number;
  schema: z.ZodType<Value>;
}

/** Returns a storage key that only `userId` uses. It is valid for secure storage too. */
export function getUserKey(userId: string, name: string): string {
  return `varco.user.${userId}.${name}`;
}

export function serializeVersioned<Value>(format: StorageFormat<Value>, value: Value): string {
  return JSON.stringify({ version: format.version, value });
}

const envelopeSchema = z.object({ version: z.int(), value: z.unknown() });

function parseEnvelope<Value>(format: StorageFormat<Value>, text: string): { value: Value } | null {
  try {
    const { version, value } = envelopeSchema.parse(JSON.parse(text));
    return version === format.version ? { value: format.schema.parse(value) } : null;
  } catch {
    return null;
  }
}

/** Returns null when `text` is absent, corrupt or of another version. */
export function parseVersioned<Value>(
  format: StorageFormat<Value>,
  text: string | null,
): Value | null {
  if (text === null) return null;
  return parseEnvelope(format, text)?.value ?? null;
}

/** Distinguishes an unreadable value from an absent one and from a stored null. */
export function isCorruptText<Value>(format: StorageFormat<Value>, text: string | null): boolean {
  return text !== null && parseEnvelope(format, text) === null;
}
