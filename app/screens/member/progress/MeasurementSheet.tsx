import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/ActionButton';
import { BottomSheet } from '@/components/BottomSheet';
import { DateField } from '@/components/DateField';
import { useMeasurementForm } from '@/hooks/progress/useMeasurementForm';
import type { MeasurementTarget } from '@/hooks/progress/useMeasurementSheet';
import { useProgressFormatter } from '@/hooks/progress/useProgressFormatter';
import { useToday } from '@/hooks/useToday';

import { DeleteMeasurementButton } from './DeleteMeasurementButton';
import { MassFields } from './MassFields';
import { MetricField } from './MetricField';

interface MeasurementSheetProps {
  target: MeasurementTarget;
  isVisible: boolean;
  onClose: () => void;
}

export function MeasurementSheet({
  target,
  isVisible,
  onClose,
}: MeasurementSheetProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { formatShortDate, formatMetricNumber } = useProgressFormatter();
  const { form, derivedBodyFatPct, submitForm } = useMeasurementForm(target, onClose);
  const { isDirty, isSubmitting } = form.formState;
  const { measurement } = target;

  const bodyFatPlaceholder =
    derivedBodyFatPct === null
      ? t('progress.form.bodyFatHint')
      : t('progress.form.derivedBodyFat', { value: formatMetricNumber(derivedBodyFatPct) });

  return (
    <BottomSheet
      title={t(measurement ? 'progress.form.editTitle' : 'progress.addMeasurement')}
      isVisible={isVisible}
      isDirty={isDirty}
      onClose={onClose}
    >
      <Controller
        control={form.control}
        name="date"
        render={({ field, fieldState }) => (
          <DateField
            label={t('progress.form.date')}
            value={field.value}
            valueText={field.value === today ? t('common.today') : formatShortDate(field.value)}
            onChange={field.onChange}
            today={today}
            maxDate={today}
            error={fieldState.error?.message}
            adjacentField={<MetricField form={form} metric="weightKg" />}
          />
        )}
      />
      <MassFields form={form} />
      <MetricField
        form={form}
        metric="bodyFatPct"
        placeholder={bodyFatPlaceholder}
        onSubmitEditing={submitForm}
      />
      <ActionButton label={t('common.save')} isLoading={isSubmitting} onPress={submitForm} />
      {measurement && <DeleteMeasurementButton measurement={measurement} onDeleted={onClose} />}
    </BottomSheet>
  );
}
