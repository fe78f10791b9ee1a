import { MASS_FIELDS } from '@varco/domain/progress/measurementForm';
import type { ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { FieldError } from '@/components/FieldError';
import type { MeasurementForm } from '@/hooks/progress/useMeasurementForm';
import { spacingScale } from '@/theme';

import { MetricField } from './MetricField';

type MassFieldsProps = Pick<MeasurementForm, 'form'>;

/** Muscle and fat mass. Their errors go below the pair, so one that they share shows once. */
export function MassFields({ form }: MassFieldsProps): ReactElement {
  const { errors } = useFormState({ control: form.control });
  const messages = new Set(MASS_FIELDS.flatMap((metric) => errors[metric]?.message ?? []));

  return (
    <View style={styles.group}>
      <View style={styles.row}>
        {MASS_FIELDS.map((metric) => (
          <MetricField
            key={metric}
            form={form}
            metric={metric}
            error={undefined}
            isInvalid={Boolean(errors[metric])}
            style={styles.field}
          />
        ))}
      </View>
      {[...messages].map((message) => (
        <FieldError key={message} message={message} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: 6 },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacingScale.md },
  field: { flex: 1 },
});
