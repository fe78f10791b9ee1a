import { z } from 'zod';

import type { RecordContent } from '../common/editableRecord';
import type { CalendarDate } from '../common/fields';
import {
  createDecimalInputSchema,
  createOptionalDecimalInputSchema,
  formatNumberInput,
} from '../common/numberInput';
import { createIssueOptions } from '../common/validationCode';
import { measurementSchema, type Measurement } from './measurement';
import type { Metric } from './metricSeries';

export type MeasurementFormValues = Record<Metric | 'date', string>;
export type MeasurementContent = RecordContent<Measurement>;

export const MASS_FIELDS = ['muscleMassKg', 'fatMassKg'] as const;

const { shape } = measurementSchema;

/** Input has at most two decimals, so arithmetic on hundredths has no floating-point error. */
function toHundredths(value: number | null): number {
  return Math.round((value ?? 0) * 100);
}

/** Returns `fatMassKg` as a percentage of `weightKg`, rounded to one decimal. */
export function computeBodyFatPct(fatMassKg: number, weightKg: number): number {
  return Math.round((toHundredths(fatMassKg) * 1000) / toHundredths(weightKg)) / 10;
}

function deriveBodyFat(input: Omit<MeasurementContent, 'isBodyFatDerived'>): MeasurementContent {
  const { weightKg, fatMassKg, bodyFatPct } = input;
  if (bodyFatPct !== null || fatMassKg === null) return { ...input, isBodyFatDerived: false };
  return { ...input, bodyFatPct: computeBodyFatPct(fatMassKg, weightKg), isBodyFatDerived: true };
}

function checkMassSum(content: MeasurementContent, context: z.RefinementCtx): void {
  const sumInHundredths = toHundredths(content.muscleMassKg) + toHundredths(content.fatMassKg);
  if (sumInHundredths <= toHundredths(content.weightKg)) return;

  const filledFields = MASS_FIELDS.filter((field) => content[field] !== null);
  const issueOptions =
    filledFields.length === MASS_FIELDS.length
      ? createIssueOptions('massSumExceedsWeight', { sum: sumInHundredths / 100 })
      : createIssueOptions('massExceedsWeight');
  for (const field of filledFields) {
    context.addIssue({ code: 'custom', path: [field], continue: false, ...issueOptions });
  }
}

/** Reports on `fatMassKg`, because the field of a derived `bodyFatPct` is blank. */
function checkDerivedBodyFat({ bodyFatPct }: MeasurementContent, context: z.RefinementCtx): void {
  if (bodyFatPct === null || shape.bodyFatPct.safeParse(bodyFatPct).success) return;
  context.addIssue({
    code: 'custom',
    path: ['fatMassKg'],
    ...createIssueOptions('derivedBodyFatOutOfRange', { bodyFatPct }),
  });
}

export function createMeasurementFormSchema(
  today: CalendarDate,
): z.ZodType<MeasurementContent, MeasurementFormValues> {
  return z
    .object({
      date: shape.date.refine((date) => date <= today, createIssueOptions('dateInFuture')),
      weightKg: createDecimalInputSchema(shape.weightKg),
      muscleMassKg: createOptionalDecimalInputSchema(shape.muscleMassKg.unwrap()),
      fatMassKg: createOptionalDecimalInputSchema(shape.fatMassKg.unwrap()),
      bodyFatPct: createOptionalDecimalInputSchema(shape.bodyFatPct.unwrap()),
    })
    .transform(deriveBodyFat)
    .superRefine(checkMassSum)
    .superRefine(checkDerivedBodyFat);
}

export function getBlankFormValues(today: CalendarDate): MeasurementFormValues {
  return { date: today, weightKg: '', muscleMassKg: '', fatMassKg: '', bodyFatPct: '' };
}

/** Leaves a derived `bodyFatPct` blank, so that saving derives it from the edited values. */
export function getEditFormValues(
  measurement: MeasurementContent,
  locale: string,
): MeasurementFormValues {
  function formatField(value: number | null): string {
    return value === null ? '' : formatNumberInput(value, locale);
  }

  return {
    date: measurement.date,
    weightKg: formatField(measurement.weightKg),
    muscleMassKg: formatField(measurement.muscleMassKg),
    fatMassKg: formatField(measurement.fatMassKg),
    bodyFatPct: measurement.isBodyFatDerived ? '' : formatField(measurement.bodyFatPct),
  };
}
