import type { Lesson } from '@varco/domain/lessons/lesson';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CapacityMeter } from '@/app/screens/shared/lessons/CapacityMeter';
import { LessonCard } from '@/app/screens/shared/lessons/LessonCard';
import { FeedbackPressable } from '@/components/FeedbackPressable';
import type { StatusChipProps } from '@/components/StatusChip';

interface TimetableLessonCardProps {
  lesson: Lesson;
  hasRoomConflict: boolean;
  onPress: () => void;
}

export function TimetableLessonCard({
  lesson,
  hasRoomConflict,
  onPress,
}: TimetableLessonCardProps): ReactElement {
  const { t } = useTranslation();
  const { bookedCount, capacity } = lesson;
  const isCancelled = lesson.state === 'cancelled';

  function getChip(): StatusChipProps | undefined {
    if (isCancelled) return { tone: 'danger', label: t('lessons.status.cancelled') };
    if (!hasRoomConflict) return undefined;
    return { tone: 'warning', icon: 'alert', label: t('timetable.roomConflict') };
  }

  return (
    <FeedbackPressable onPress={onPress}>
      <LessonCard lesson={lesson} chip={getChip()} tone={hasRoomConflict ? 'warning' : undefined}>
        {!isCancelled && (
          <CapacityMeter
            lesson={lesson}
            label={t('timetable.occupancy', { bookedCount, capacity })}
          />
        )}
      </LessonCard>
    </FeedbackPressable>
  );
}
