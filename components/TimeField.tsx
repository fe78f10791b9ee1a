import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacingScale } from '@/theme';

import { AppText } from './AppText';
import type { FieldProps } from './FieldFrame';
import { FieldGroup } from './FieldGroup';
import type { SelectOption } from './SelectControlProps';
import { SelectField } from './SelectField';

const HOURS_PER_DAY = 24;
const MINUTES_PER_HOUR = 60;
const MINUTE_STEP = 5;

interface TimeFieldProps extends Pick<FieldProps, 'label' | 'error' | 'style'> {
  /** A 24-hour time, as `HH:mm`. */
  value: string;
  onChange: (time: string) => void;
}

function formatTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

function createOption(value: string): SelectOption<string> {
  return { value, label: value };
}

const HOURS = Array.from({ length: HOURS_PER_DAY }, (_, hour) => formatTwoDigits(hour));
const MINUTES = Array.from({ length: MINUTES_PER_HOUR / MINUTE_STEP }, (_, index) =>
  formatTwoDigits(index * MINUTE_STEP),
);

export function TimeField({ label, error, style, value, onChange }: TimeFieldProps): ReactElement {
  const { t } = useTranslation();
  const [hour = '', minute = ''] = value.split(':');
  // A stored minute need not be a multiple of `MINUTE_STEP`.
  const minutes = [...new Set([...MINUTES, minute])].sort();
  const partProps = {
    isLabelHidden: true,
    isInvalid: Boolean(error),
    placeholder: '––',
    style: styles.part,
  };

  return (
    <FieldGroup label={label} error={error} style={style}>
      <View style={styles.parts}>
        <SelectField
          {...partProps}
          label={t('common.hourOf', { label })}
          options={HOURS.map(createOption)}
          value={hour}
          onChange={(nextHour) => onChange(`${nextHour}:${minute}`)}
        />
        <AppText aria-hidden variant="bodyStrong" color="textMuted">
          :
        </AppText>
        <SelectField
          {...partProps}
          label={t('common.minuteOf', { label })}
          options={minutes.map(createOption)}
          value={minute}
          onChange={(nextMinute) => onChange(`${hour}:${nextMinute}`)}
        />
      </View>
    </FieldGroup>
  );
}

const styles = StyleSheet.create({
  parts: { flexDirection: 'row', alignItems: 'center', gap: spacingScale.xs },
  part: { flex: 1 },
});
