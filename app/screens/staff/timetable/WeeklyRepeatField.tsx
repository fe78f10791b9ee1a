import { addDays, DAYS_PER_WEEK } from '@varco/domain/common/calendar';
import { MAX_WEEK_COUNT } from '@varco/domain/lessons/lesson';
import { type ReactElement, useMemo } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { NoticeBanner } from '@/components/NoticeBanner';
import { SelectField } from '@/components/SelectField';
import type { LessonForm } from '@/hooks/timetable/useLessonEditor';
import { useFormatter } from '@/hooks/useFormatter';

const WEEK_COUNTS = Array.from({ length: MAX_WEEK_COUNT }, (_, index) => index + 1);

export function WeeklyRepeatField({ control }: Pick<LessonForm, 'control'>): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { field } = useController({ control, name: 'weekCount' });
  const firstDate = useWatch({ control, name: 'date' });
  const weekCount = Number(field.value);
  const lastDate = addDays(firstDate, (weekCount - 1) * DAYS_PER_WEEK);
  const options = useMemo(
    () =>
      WEEK_COUNTS.map((count) => ({
        value: String(count),
        label:
          count === 1
            ? t('timetable.repeat.never')
            : t('timetable.repeat.weekly', { weekCount: count }),
      })),
    [t],
  );

  return (
    <>
      <SelectField
        label={t('timetable.repeat.label')}
        placeholder={t('timetable.repeat.label')}
        icon="repeat"
        options={options}
        value={field.value}
        onChange={field.onChange}
      />
      {weekCount > 1 && (
        <NoticeBanner
          tone="info"
          icon="calendar-sync-outline"
          message={t('timetable.repeat.summary', { weekCount, lastDate: formatDate(lastDate) })}
        />
      )}
    </>
  );
}
