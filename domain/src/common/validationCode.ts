/** The rules that zod has no built-in issue for. The app has a message for each. */
export type ValidationCode =
  | 'invalidDate'
  | 'dateInFuture'
  | 'invalidCharacter'
  | 'invalidTimezone'
  | 'invalidCardNumber'
  | 'invalidHttpsUrl'
  | 'tooManySets'
  | 'emptyDay'
  | 'invalidReps'
  | 'invalidInteger'
  | 'massExceedsWeight'
  | 'massSumExceedsWeight'
  | 'derivedBodyFatOutOfRange'
  | 'invalidDecimal'
  | 'tooManyFractionDigits'
  | 'nonexistentTime';

export interface ValidationParams {
  validationCode: ValidationCode;
  /** Values that the message interpolates. */
  values?: Record<string, string | number>;
}

/** Returns the options that tag a zod refinement with `validationCode`. */
export function createIssueOptions(
  validationCode: ValidationCode,
  values?: ValidationParams['values'],
): { params: ValidationParams } {
  return { params: { validationCode, values } };
}
