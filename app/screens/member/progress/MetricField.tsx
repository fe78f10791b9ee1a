import { METRICS, type Metric } from '@varco/domain/progress/metricSeries';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/FormTextField';
import type { TextFieldProps } from '@/components/TextField';
import type { MeasurementForm } from '@/hooks/progress/useMeasurementForm';
import { getUnitSuffix } from '@/hooks/progress/useProgressFormatter';

interface MetricFieldProps extends Pick<
  TextFieldProps,
  'placeholder' | 'error' | 'isInvalid' | 'style' | 'onSubmitEditing'
> {
  form: MeasurementForm['form'];
  metric: Metric;
}

export function MetricField({ form, metric, ...fieldProps }: MetricFieldProps): ReactElement {
  const { t } = useTranslation();
  const nextMetric = METRICS[METRICS.indexOf(metric) + 1];

  return (
    <FormTextField
      control={form.control}
      name={metric}
      dependentFields={[...METRICS]}
      label={t(`progress.form.${metric}`)}
      unit={getUnitSuffix(metric).trim()}
      inputMode="decimal"
      autoComplete="off"
      returnKeyType={nextMetric ? 'next' : 'done'}
      submitBehavior="submit"
      onSubmitEditing={nextMetric && (() => form.setFocus(nextMetric))}
      {...fieldProps}
    />
  );
}
