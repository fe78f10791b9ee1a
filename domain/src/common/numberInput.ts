import { z } from 'zod';

import { createIssueOptions } from './validationCode';

/** Below 3, so that `1,000` and `1.000`, which can mean one or one thousand, are refused. */
const MAX_FRACTION_DIGITS = 2;

const INTEGER_PATTERN = /^\d+$/;
/** Accepts both separators, because the keypad follows the phone's region and not its language. */
const DECIMAL_PATTERN = /^(\d+[.,]?|\d*[.,]\d+)$/;

/** The limits of the stored value, such as `z.int().min(1)`. */
type ValueSchema = z.ZodType<number, number>;

function countFractionDigits(text: string): number {
  return text.split(/[.,]/)[1]?.length ?? 0;
}

function parseNumberText(text: string): number | null {
  return text === '' ? null : Number(text.replace(',', '.'));
}

const integerTextSchema = z
  .string()
  .trim()
  .refine((text) => text === '' || INTEGER_PATTERN.test(text), createIssueOptions('invalidInteger'))
  .transform(parseNumberText);

const decimalTextSchema = z
  .string()
  .trim()
  .refine((text) => text === '' || DECIMAL_PATTERN.test(text), createIssueOptions('invalidDecimal'))
  .refine(
    (text) => countFractionDigits(text) <= MAX_FRACTION_DIGITS,
    createIssueOptions('tooManyFractionDigits', { limit: MAX_FRACTION_DIGITS }),
  )
  .transform(parseNumberText);

/** Parses typed digits. A sign, a separator or blank text is an error. */
export function createIntegerInputSchema(valueSchema: ValueSchema): z.ZodType<number, string> {
  return integerTextSchema.pipe(valueSchema);
}

/** Parses typed digits with an optional decimal comma or point. A sign or blank text is an error. */
export function createDecimalInputSchema(valueSchema: ValueSchema): z.ZodType<number, string> {
  return decimalTextSchema.pipe(valueSchema);
}

/** Like `createDecimalInputSchema`, but blank text is null. */
export function createOptionalDecimalInputSchema(
  valueSchema: ValueSchema,
): z.ZodType<number | null, string> {
  return decimalTextSchema.pipe(valueSchema.nullable());
}

/** Returns the text that prefills a number field with `value`. The input schemas accept it. */
export function formatNumberInput(value: number, locale: string): string {
  return value.toLocaleString(locale, {
    useGrouping: false,
    maximumFractionDigits: MAX_FRACTION_DIGITS,
  });
}
