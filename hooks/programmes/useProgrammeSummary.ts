import type { Programme } from '@varco/domain/training/programme';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '../useFormatter';
import { useToday } from '../useToday';

/** Returns "3 days · since 7 Dec", "3 days · from today" or "3 days · from 18 Jan". */
export function useProgrammeSummary({ days, startDate, active }: Programme): string {
  const { t } = useTranslation();
  const { formatShortDate } = useFormatter();
  const today = useToday();

  function formatStartDate(): string {
    if (startDate === today) return t('programmes.start.today');
    const date = formatShortDate(startDate);
    const isInProgress = active && startDate < today;
    return t(isInProgress ? 'programmes.start.since' : 'programmes.start.from', { date });
  }

  return `${t('programmes.dayCount', { count: days.length })} · ${formatStartDate()}`;
}
