import { addDays, DAYS_PER_WEEK, getCalendarDate } from '@varco/domain/common/calendar';
import type { CalendarDate, EpochMs } from '@varco/domain/common/fields';
import type { TFunction } from 'i18next';
import { DateTime } from 'luxon';

const DATE_STYLES = {
  /** 9 Jan 2027 */
  dayMonthYear: { day: 'numeric', month: 'short', year: 'numeric' },
  /** 9 Jan */
  dayMonth: { day: 'numeric', month: 'short' },
  /** Sat 9 Jan */
  weekdayDayMonth: { weekday: 'short', day: 'numeric', month: 'short' },
  /** Saturday 9 January */
  full: { weekday: 'long', day: 'numeric', month: 'long' },
  /** January 2027 */
  monthYear: { month: 'long', year: 'numeric' },
  /** January */
  month: { month: 'long' },
  /** Sat */
  weekday: { weekday: 'short' },
  /** 9 */
  day: { day: 'numeric' },
  /** 9 January */
  dayLongMonth: { day: 'numeric', month: 'long' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

const TIME_STYLE: Intl.DateTimeFormatOptions = { hour: '2-digit', minute: '2-digit' };

export interface Formatter {
  formatNumber: (value: number, options?: Intl.NumberFormatOptions) => string;
  formatTime: (instant: EpochMs) => string;
  formatDate: (value: CalendarDate | EpochMs, style?: keyof typeof DATE_STYLES) => string;
  /** "9 Jan", or "9 Jan 2026" in another year. */
  formatShortDate: (date: CalendarDate) => string;
  /** "July", with the year if the name alone would be read as the current month. */
  formatPastMonth: (date: CalendarDate) => string;
  /** "Today", "Yesterday", "Tomorrow", "Sat 9 Jan", or "9 Jan 2026" in another year. */
  formatRelativeDate: (value: CalendarDate | EpochMs) => string;
  /** "Yesterday, 18:12" */
  formatRelativeDateTime: (instant: EpochMs) => string;
  /** "Sat 9 Jan 18:12", for use inside a sentence. */
  formatDateTime: (instant: EpochMs) => string;
  /** "11–17 January" or "28 Dec – 3 Jan", with the year if the week is wholly in another one. */
  formatWeek: (weekStart: CalendarDate) => string;
}

interface FormatterOptions {
  t: TFunction;
  locale: string;
  timezone: string;
  today: CalendarDate;
}

export function createFormatter({ t, locale, timezone, today }: FormatterOptions): Formatter {
  function toCalendarDate(value: CalendarDate | EpochMs): CalendarDate {
    return typeof value === 'number' ? getCalendarDate(value, timezone) : value;
  }

  function isCurrentYear(date: CalendarDate): boolean {
    return date.slice(0, 4) === today.slice(0, 4);
  }

  const formatter: Formatter = {
    formatNumber: (value, options) => value.toLocaleString(locale, options),

    formatTime: (instant) =>
      DateTime.fromMillis(instant, { zone: timezone, locale }).toLocaleString(TIME_STYLE),

    formatDate: (value, style = 'dayMonthYear') =>
      DateTime.fromISO(toCalendarDate(value), { zone: 'utc', locale }).toLocaleString(
        DATE_STYLES[style],
      ),

    formatShortDate: (date) =>
      formatter.formatDate(date, isCurrentYear(date) ? 'dayMonth' : 'dayMonthYear'),

    formatPastMonth: (date) => {
      const { formatDate } = formatter;
      const monthName = formatDate(date, 'month');
      const isAmbiguous = !isCurrentYear(date) && monthName === formatDate(today, 'month');
      return isAmbiguous ? formatDate(date, 'monthYear') : monthName;
    },

    formatRelativeDate: (value) => {
      const date = toCalendarDate(value);
      if (date === today) return t('common.today');
      if (date === addDays(today, -1)) return t('common.yesterday');
      if (date === addDays(today, 1)) return t('common.tomorrow');
      return formatter.formatDate(date, isCurrentYear(date) ? 'weekdayDayMonth' : 'dayMonthYear');
    },

    formatRelativeDateTime: (instant) =>
      `${formatter.formatRelativeDate(instant)}, ${formatter.formatTime(instant)}`,

    formatDateTime: (instant) =>
      `${formatter.formatDate(instant, 'weekdayDayMonth')} ${formatter.formatTime(instant)}`,

    formatWeek: (weekStart) => {
      const { formatDate } = formatter;
      const weekEnd = addDays(weekStart, DAYS_PER_WEEK - 1);
      if (!isCurrentYear(weekStart) && !isCurrentYear(weekEnd)) {
        return `${formatDate(weekStart, 'dayMonth')} – ${formatDate(weekEnd, 'dayMonthYear')}`;
      }
      const isSingleMonth = weekStart.slice(0, 7) === weekEnd.slice(0, 7);
      return isSingleMonth
        ? `${formatDate(weekStart, 'day')}–${formatDate(weekEnd, 'dayLongMonth')}`
        : `${formatDate(weekStart, 'dayMonth')} – ${formatDate(weekEnd, 'dayMonth')}`;
    },
  };
  return formatter;
}
