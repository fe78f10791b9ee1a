import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/IconTile';
import { ListGroup } from '@/components/ListGroup';
import { ListItem } from '@/components/ListItem';
import { MonthCalendar } from '@/components/MonthCalendar';
import { SectionTitle } from '@/components/SectionTitle';
import type { PresenceCalendar } from '@/hooks/records/usePresenceCalendar';
import { useFormatter } from '@/hooks/useFormatter';

interface PresenceMonthOverviewProps {
  calendar: PresenceCalendar;
  /** The day count is hidden without the full history, because it could be too low. */
  hasFullHistory: boolean;
}

/** The calendar, the month's day count and the title of the list below them. */
export function PresenceMonthOverview({
  calendar,
  hasFullHistory,
}: PresenceMonthOverviewProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { today, month, selectedDate, visitDates } = calendar;

  return (
    <>
      <MonthCalendar
        month={month}
        today={today}
        maxDate={today}
        selectedDate={selectedDate}
        markedDates={visitDates}
        markedLabel={t('visits.markedDay')}
        onMonthChange={calendar.selectMonth}
        onSelectDate={calendar.toggleDate}
      />
      {hasFullHistory && (
        <ListGroup>
          <ListItem
            title={t('visits.visitDayCount', { count: visitDates.length })}
            subtitle={formatDate(`${month}-01`, 'monthYear')}
            leading={<IconTile icon="calendar-check" />}
          />
        </ListGroup>
      )}
      {selectedDate ? (
        <SectionTitle
          title={formatDate(selectedDate, 'full')}
          action={{ label: t('visits.showMonth'), onPress: calendar.clearDate }}
        />
      ) : (
        visitDates.length > 0 && <SectionTitle title={t('visits.monthListTitle')} />
      )}
    </>
  );
}
