import { z } from 'zod';

/** Why a callable refused a request. Sent as `details.reason` of an `HttpsError`. */
export const refusalReasonSchema = z.enum([
  'unauthenticated',
  'permissionDenied',
  'recentSignInRequired',
  'invalidInput',
  'notFound',
  'emailInUse',
  'cardNumberInUse',
  'invalidStatusTransition',
  'registrationCodeChanged',
  'memberNotActive',
  'deviceCodeInUse',
  'deviceLimitReached',
  'deviceNotActive',
  'deviceDisabled',
  'invalidSignature',
  'bleNameInUse',
  'lessonFull',
  'lessonCancelled',
  'lessonStarted',
  'bookingNotOpen',
  'bookingOverlap',
  'cancelWindowClosed',
  'capacityBelowBookedCount',
]);
export type RefusalReason = z.infer<typeof refusalReasonSchema>;
