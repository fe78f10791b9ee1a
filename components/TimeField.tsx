import { DateTime } from 'luxon';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacingScale } from '@/theme';

import { AppText } from './AppText';
import { FieldError } from './FieldError';
import type { FieldProps } from './FieldFrame';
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

function listHourOptions(locale: string): SelectOption<string>[] {
  return Array.from({ length: HOURS_PER_DAY }, (_, hour) => ({
    value: formatTwoDigits(hour),
    label: DateTime.fromObject({ hour }, { zone: 'utc', locale }).toLocaleString({
      hour: '2-digit',
    }),
  }));
}

/** Includes `selectedMinute` even if it is not a multiple of `MINUTE_STEP`. */
function listMinuteOptions(selectedMinute: string): SelectOption<string>[] {
  const minutes = Array.from({ length: MINUTES_PER_HOUR / MINUTE_STEP }, (_, index) =>
    formatTwoDigits(index * MINUTE_STEP),
  );
  return [...new Set([...minutes, selectedMinute])]
    .sort()
    .map((minute) => ({ value: minute, label: minute }));
}

export function TimeField({ label, error, style, value, onChange }: TimeFieldProps): ReactElement {
  const { t, i18n } = useTranslation();
  const hourOptions = useMemo(() => listHourOptions(i18n.language), [i18n.language]);
  const [hour = '', minute = ''] = value.split(':');
  const partProps = {
    isLabelHidden: true,
    isInvalid: Boolean(error),
    placeholder: '––',
    style: styles.part,
  };

  return (
    <View style={[styles.field, style]}>
      <AppText variant="label" color="textSecondary">
        {label}
      </AppText>
      <View style={styles.parts}>
        <SelectField
          {...partProps}
          label={t('common.hourOf', { label })}
          options={hourOptions}
          value={hour}
          onChange={(nextHour) => onChange(`${nextHour}:${minute}`)}
        />
        <AppText aria-hidden variant="bodyStrong" color="textMuted">
          :
        </AppText>
        <SelectField
          {...partProps}
          label={t('common.minuteOf', { label })}
          options={listMinuteOptions(minute)}
          value={minute}
          onChange={(nextMinute) => onChange(`${hour}:${nextMinute}`)}
        />
      </View>
      {error ? <FieldError message={error} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  parts: { flexDirection: 'row', alignItems: 'center', gap: spacingScale.xs },
  part: { flex: 1 },
});
