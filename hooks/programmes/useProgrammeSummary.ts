import type { CalendarDate } from '@varco/domain/common/fields';
import type { Programme } from '@varco/domain/training/programme';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '../useFormatter';
import { useToday } from '../useToday';

/** Returns "since 7 Dec 2026", "from 18 Jan" or "from today". */
export function useStartDateLabel(startDate: CalendarDate): string {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const today = useToday();

  if (startDate === today) return t('programmes.start.today');
  const isCurrentYear = startDate.slice(0, 4) === today.slice(0, 4);
  const date = formatDate(startDate, isCurrentYear ? 'dayMonth' : 'dayMonthYear');
  return t(startDate < today ? 'programmes.start.past' : 'programmes.start.future', { date });
}

/** Returns "3 days · since 7 Dec". */
export function useProgrammeSummary({ days, startDate }: Programme): string {
  const { t } = useTranslation();
  const startDateLabel = useStartDateLabel(startDate);
  return `${t('programmes.dayCount', { count: days.length })} · ${startDateLabel}`;
}
