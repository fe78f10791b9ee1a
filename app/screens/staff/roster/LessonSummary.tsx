import { getLessonInterval, type Lesson } from '@varco/domain/lessons/lesson';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Divider } from '@/components/Divider';
import { IconTile } from '@/components/IconTile';
import { ListItem } from '@/components/ListItem';
import { SurfaceCard } from '@/components/SurfaceCard';
import { useFormatter } from '@/hooks/useFormatter';

import { LessonOccupancy } from './LessonOccupancy';

interface LessonSummaryProps {
  lesson: Lesson;
  attendedCount: number;
  noShowCount: number;
}

export function LessonSummary({ lesson, ...counts }: LessonSummaryProps): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeDate, formatTime } = useFormatter();
  const { startAt, endAt } = getLessonInterval(lesson);
  const isScheduled = lesson.state === 'scheduled';

  return (
    <SurfaceCard>
      <ListItem
        title={t('roster.schedule', {
          date: formatRelativeDate(startAt),
          startTime: formatTime(startAt),
          endTime: formatTime(endAt),
        })}
        subtitle={`${lesson.room} · ${lesson.instructor}`}
        leading={
          <IconTile icon="calendar-clock-outline" tone={isScheduled ? 'accent' : 'neutral'} />
        }
        isPadded={false}
      />
      {isScheduled && (
        <>
          <Divider />
          <LessonOccupancy lesson={lesson} {...counts} />
        </>
      )}
    </SurfaceCard>
  );
}
