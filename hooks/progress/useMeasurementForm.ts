import {
  createMeasurementFormSchema,
  getBlankFormValues,
  getEditFormValues,
  type MeasurementContent,
  type MeasurementFormValues,
} from '@varco/domain/progress/measurementForm';
import { useMemo } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/showToast';

import { useRecordActions } from '../records/useRecordActions';
import { useErrorToast } from '../useErrorToast';
import { useSchemaForm } from '../useSchemaForm';
import { useToday } from '../useToday';
import type { MeasurementTarget } from './useMeasurementSheet';

export interface MeasurementForm {
  form: UseFormReturn<MeasurementFormValues, unknown, MeasurementContent>;
  /** The body fat that saving would derive from the current input, or null. */
  derivedBodyFatPct: number | null;
  submitForm: () => void;
}

export function useMeasurementForm(
  { formId, measurement }: MeasurementTarget,
  onSaved: () => void,
): MeasurementForm {
  const { t, i18n } = useTranslation();
  const today = useToday();
  const { saveRecord } = useRecordActions('measurements');
  const showErrorToast = useErrorToast();

  const schema = useMemo(() => createMeasurementFormSchema(today), [today]);
  const form = useSchemaForm(
    schema,
    measurement ? getEditFormValues(measurement, i18n.language) : getBlankFormValues(today),
  );
  const preview = schema.safeParse(useWatch({ control: form.control })).data;

  async function saveMeasurement(content: MeasurementContent): Promise<void> {
    await saveRecord(measurement?.id ?? formId, content);
    onSaved();
    showToast({ tone: 'success', title: t('progress.form.saved') });
  }

  return {
    form,
    derivedBodyFatPct: preview?.isBodyFatDerived ? preview.bodyFatPct : null,
    submitForm: () => void form.handleSubmit(saveMeasurement)().catch(showErrorToast),
  };
}
