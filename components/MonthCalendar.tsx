import { DateTime } from 'luxon';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Calendar, type CalendarProps } from 'react-native-calendars';

import { controlSize, spacingScale } from '@/theme';

import { CalendarDay, type DayMarking } from './CalendarDay';
import { CalendarMonthHeader } from './CalendarMonthHeader';
import { SurfaceCard } from './SurfaceCard';

const MONDAY_INDEX = 1;
/** Seven touch targets and the border. On a 320 pt phone this extends into the screen's padding. */
const MIN_CARD_WIDTH = 7 * controlSize.touchTarget + 2;
const CALENDAR_THEME: CalendarProps['theme'] = {
  calendarBackground: 'transparent',
  weekVerticalMargin: 0,
};

/** Months are `YYYY-MM` strings and dates are `YYYY-MM-DD` strings. */
interface MonthCalendarProps {
  month: string;
  onMonthChange: (month: string) => void;
  /** Today at the centre, which can differ from the phone's date. */
  today: string;
  selectedDate?: string | null;
  onSelectDate: (date: string) => void;
  markedDates?: readonly string[];
  /** Tells screen readers what a marked date means. */
  markedLabel?: string;
  minDate?: string;
  maxDate?: string;
}

// The library's header takes its language from a global, so `CalendarMonthHeader` replaces it.
function EmptyHeader(): null {
  return null;
}

function formatIsoDate(day: DateTime): string {
  return day.toFormat('yyyy-MM-dd');
}

export function MonthCalendar({
  month,
  onMonthChange,
  today,
  selectedDate,
  onSelectDate,
  markedDates = [],
  markedLabel,
  minDate,
  maxDate,
}: MonthCalendarProps): ReactElement {
  const { t, i18n } = useTranslation();
  const isWiderThanContent = MIN_CARD_WIDTH > useWindowDimensions().width - 2 * spacingScale.lg;
  const firstDay = DateTime.fromISO(month, { zone: 'utc', locale: i18n.language });
  const lastDay = firstDay.endOf('month');
  const days = Array.from({ length: lastDay.day }, (_, index) => firstDay.plus({ days: index }));

  function isSelectable(day: DateTime): boolean {
    const date = formatIsoDate(day);
    return (minDate === undefined || date >= minDate) && (maxDate === undefined || date <= maxDate);
  }

  function getMarking(day: DateTime): DayMarking {
    const date = formatIsoDate(day);
    const isMarked = markedDates.includes(date);
    const labelParts = [
      day.toLocaleString(DateTime.DATE_HUGE),
      date === today && t('common.today'),
      isMarked && markedLabel,
    ];
    return {
      marked: isMarked,
      today: date === today,
      selected: date === selectedDate,
      disabled: !isSelectable(day),
      accessibilityLabel: labelParts.filter(Boolean).join(', '),
    };
  }

  return (
    <SurfaceCard isPadded={false} style={[styles.card, isWiderThanContent && styles.frameless]}>
      <CalendarMonthHeader
        month={firstDay}
        hasPreviousMonth={isSelectable(firstDay.minus({ days: 1 }))}
        hasNextMonth={isSelectable(lastDay.plus({ days: 1 }))}
        onAddMonths={(months) => onMonthChange(firstDay.plus({ months }).toFormat('yyyy-MM'))}
      />
      <Calendar
        // The library reads `current` only on mount.
        key={month}
        current={formatIsoDate(firstDay)}
        firstDay={MONDAY_INDEX}
        hideExtraDays
        customHeader={EmptyHeader}
        dayComponent={CalendarDay}
        markedDates={Object.fromEntries(days.map((day) => [formatIsoDate(day), getMarking(day)]))}
        onDayPress={({ dateString }) => onSelectDate(dateString)}
        theme={CALENDAR_THEME}
        style={styles.grid}
      />
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: {
    alignSelf: 'center',
    width: '100%',
    minWidth: MIN_CARD_WIDTH,
    paddingBottom: spacingScale.sm,
  },
  frameless: { borderColor: 'transparent', backgroundColor: 'transparent' },
  grid: { paddingLeft: 0, paddingRight: 0 },
});
