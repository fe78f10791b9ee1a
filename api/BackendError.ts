import { refusalReasonSchema, type RefusalReason } from '@varco/domain/refusalReason';
import { z } from 'zod';

export type FailureReason =
  | RefusalReason
  | 'networkUnavailable'
  | 'invalidCredentials'
  | 'accountDisabled'
  | 'weakPassword'
  | 'tooManyRequests'
  | 'unknown';

/** Any failure of a Firebase request. The app translates `reason`; `message` is for developers. */
export class BackendError extends Error {
  constructor(
    readonly reason: FailureReason,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}

const REASONS_BY_FIREBASE_CODE: Record<string, FailureReason> = {
  'auth/email-already-in-use': 'emailInUse',
  'auth/invalid-credential': 'invalidCredentials',
  'auth/invalid-email': 'invalidInput',
  'auth/network-request-failed': 'networkUnavailable',
  'auth/password-does-not-meet-requirements': 'weakPassword',
  'auth/too-many-requests': 'tooManyRequests',
  'auth/user-disabled': 'accountDisabled',
  'auth/user-not-found': 'invalidCredentials',
  'auth/user-token-expired': 'unauthenticated',
  'auth/weak-password': 'weakPassword',
  'auth/wrong-password': 'invalidCredentials',
  'functions/deadline-exceeded': 'networkUnavailable',
  // The Functions SDK reports a failed fetch as `internal`.
  'functions/internal': 'networkUnavailable',
  'functions/resource-exhausted': 'tooManyRequests',
  'functions/unauthenticated': 'unauthenticated',
  'functions/unavailable': 'networkUnavailable',
  'deadline-exceeded': 'networkUnavailable',
  'permission-denied': 'permissionDenied',
  'resource-exhausted': 'tooManyRequests',
  unauthenticated: 'unauthenticated',
  unavailable: 'networkUnavailable',
};

const firebaseErrorSchema = z.object({
  code: z.string(),
  details: z.object({ reason: refusalReasonSchema }).optional().catch(undefined),
});

/** Classifies any thrown value, including the errors of the three Firebase SDKs. */
export function getFailureReason(error: unknown): FailureReason {
  if (error instanceof BackendError) return error.reason;
  const firebaseError = firebaseErrorSchema.safeParse(error).data;
  if (!firebaseError) return 'unknown';
  return firebaseError.details?.reason ?? REASONS_BY_FIREBASE_CODE[firebaseError.code] ?? 'unknown';
}
