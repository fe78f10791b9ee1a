import { DateTime } from 'luxon';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { spacingScale } from '@/theme';

import { FieldFrame, type FieldProps } from './FieldFrame';
import { FieldTrigger } from './FieldTrigger';
import { MonthCalendar } from './MonthCalendar';

/** Dates are `YYYY-MM-DD` strings. `minDate` and `maxDate` are inclusive. */
interface DateFieldProps extends FieldProps {
  value: string;
  onChange: (date: string) => void;
  /** Today at the centre, which can differ from the phone's date. */
  today: string;
  minDate?: string;
  maxDate?: string;
  /** Replaces the full date as the field's text. */
  valueText?: string;
  /** Takes half of the row. The calendar expands below both fields. */
  adjacentField?: ReactNode;
}

/** The calendar expands below the field, so inside a `BottomSheet` it needs no second modal. */
export function DateField({
  value,
  onChange,
  today,
  minDate,
  maxDate,
  valueText,
  adjacentField,
  style,
  ...frameProps
}: DateFieldProps): ReactElement {
  const { i18n } = useTranslation();
  const [visibleMonth, setVisibleMonth] = useState<string | null>(null);
  const isExpanded = visibleMonth !== null;
  const selectedDay = DateTime.fromISO(value, { zone: 'utc', locale: i18n.language });

  function handleToggle(): void {
    Keyboard.dismiss();
    setVisibleMonth(isExpanded ? null : value.slice(0, 'YYYY-MM'.length));
  }

  function handleSelectDate(date: string): void {
    onChange(date);
    setVisibleMonth(null);
  }

  return (
    <View style={[styles.field, style]}>
      <View style={styles.row}>
        <FieldFrame
          style={styles.column}
          icon="calendar-blank-outline"
          {...frameProps}
          isFocused={isExpanded}
        >
          <FieldTrigger
            label={frameProps.label}
            hasChevron={!adjacentField}
            valueText={valueText ?? selectedDay.toLocaleString(DateTime.DATE_HUGE)}
            isExpanded={isExpanded}
            onPress={handleToggle}
          />
        </FieldFrame>
        {adjacentField ? <View style={styles.column}>{adjacentField}</View> : null}
      </View>
      {isExpanded && (
        <MonthCalendar
          month={visibleMonth}
          onMonthChange={setVisibleMonth}
          today={today}
          selectedDate={value}
          onSelectDate={handleSelectDate}
          minDate={minDate}
          maxDate={maxDate}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacingScale.sm },
  row: { flexDirection: 'row', gap: spacingScale.md },
  column: { flex: 1 },
});
