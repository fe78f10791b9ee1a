import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/IconTile';
import { ListGroup } from '@/components/ListGroup';
import { ListItem } from '@/components/ListItem';
import { MonthCalendar } from '@/components/MonthCalendar';
import { SectionTitle } from '@/components/SectionTitle';
import type { RecordCalendar } from '@/hooks/records/useRecordCalendar';
import { useFormatter } from '@/hooks/useFormatter';

import type { HistoryKeyPrefix } from './historyKeyPrefix';

interface MonthOverviewProps {
  keyPrefix: HistoryKeyPrefix;
  calendar: RecordCalendar<unknown>;
  /** The day count is hidden without the full history, because it could be too low. */
  hasFullHistory: boolean;
}

/** The calendar, the month's day count and the title of the list below them. */
export function MonthOverview({
  keyPrefix,
  calendar,
  hasFullHistory,
}: MonthOverviewProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { today, month, selectedDate, markedDates } = calendar;

  return (
    <>
      <MonthCalendar
        month={month}
        today={today}
        maxDate={today}
        selectedDate={selectedDate}
        markedDates={markedDates}
        markedLabel={t(`${keyPrefix}.markedDay`)}
        onMonthChange={calendar.selectMonth}
        onSelectDate={calendar.toggleDate}
      />
      {hasFullHistory && (
        <ListGroup>
          <ListItem
            title={t(`${keyPrefix}.dayCount`, { count: markedDates.length })}
            subtitle={formatDate(`${month}-01`, 'monthYear')}
            leading={<IconTile icon="calendar-check" />}
          />
        </ListGroup>
      )}
      {selectedDate ? (
        <SectionTitle
          title={formatDate(selectedDate, 'full')}
          action={{ label: t(`${keyPrefix}.showMonth`), onPress: calendar.clearDate }}
        />
      ) : (
        markedDates.length > 0 && <SectionTitle title={t(`${keyPrefix}.monthListTitle`)} />
      )}
    </>
  );
}
