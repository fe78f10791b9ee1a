import { getInstant, MINUTE_MS } from '@varco/domain/common/calendar';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DateField } from '@/components/DateField';
import { NoticeBanner } from '@/components/NoticeBanner';
import { TimeField } from '@/components/TimeField';
import type { LessonForm } from '@/hooks/timetable/useLessonEditor';
import { useNow } from '@/hooks/useNow';
import { useSession } from '@/hooks/useSession';
import { useToday } from '@/hooks/useToday';

export function LessonStartFields({ control }: Pick<LessonForm, 'control'>): ReactElement {
  const { t } = useTranslation();
  const { timezone } = useSession().centre;
  const today = useToday();
  const now = useNow(MINUTE_MS);
  const { field: date } = useController({ control, name: 'date', rules: { deps: 'time' } });
  const { field: time, fieldState: timeState } = useController({ control, name: 'time' });
  const isPast = getInstant(date.value, time.value, timezone) <= now;

  return (
    <>
      <DateField
        label={t('timetable.fields.date')}
        value={date.value}
        onChange={date.onChange}
        today={today}
        minDate={today}
      />
      <TimeField
        label={t('timetable.fields.time')}
        value={time.value}
        onChange={time.onChange}
        error={timeState.error?.message}
      />
      {isPast && (
        <NoticeBanner tone="warning" icon="history" message={t('timetable.editor.pastStart')} />
      )}
    </>
  );
}
