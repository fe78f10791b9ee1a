import type { Lesson } from '@varco/domain/lessons/lesson';
import type { LessonStatus } from '@varco/domain/lessons/lessonStatus';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import type { StatusChipProps } from '@/components/StatusChip';
import { useBookingAction } from '@/hooks/lessons/useBookingAction';
import { useLessonHint } from '@/hooks/lessons/useLessonHint';
import { spacingScale } from '@/theme';

import { CapacityMeter } from '../../shared/lessons/CapacityMeter';
import { LessonCard } from '../../shared/lessons/LessonCard';
import { BookingButton } from './BookingButton';

interface MemberLessonCardProps {
  lesson: Lesson;
  status: LessonStatus;
}

function getChipProps(t: TFunction, status: LessonStatus): StatusChipProps | undefined {
  switch (status.kind) {
    case 'booked':
    case 'cancelWindowClosed':
      return { tone: 'success', icon: 'check', label: t('lessons.status.booked') };
    case 'lessonStarted':
      return { tone: 'info', icon: 'clock-outline', label: t('lessons.status.started') };
    case 'lessonEnded':
      return { tone: 'neutral', label: t('lessons.status.ended') };
    case 'lessonCancelled':
      return { tone: 'danger', icon: 'calendar-remove', label: t('lessons.status.cancelled') };
    case 'attended':
      return { tone: 'success', icon: 'check-all', label: t('lessons.status.attended') };
    case 'noShow':
      return { tone: 'warning', icon: 'close', label: t('lessons.status.noShow') };
    default:
      return undefined;
  }
}

export function MemberLessonCard({ lesson, status }: MemberLessonCardProps): ReactElement {
  const { t } = useTranslation();
  const action = useBookingAction(lesson, status);
  const hint = useLessonHint(status);

  return (
    <LessonCard
      lesson={lesson}
      chip={getChipProps(t, status)}
      tone={action?.type === 'cancel' ? 'success' : undefined}
      isMuted={status.kind === 'lessonEnded'}
    >
      {action && (
        <View style={styles.actionRow}>
          <View style={styles.capacity}>
            <CapacityMeter lesson={lesson} />
          </View>
          <BookingButton lesson={lesson} action={action} />
        </View>
      )}
      {hint ? (
        <AppText variant="caption" color="textSecondary">
          {hint}
        </AppText>
      ) : null}
    </LessonCard>
  );
}

const styles = StyleSheet.create({
  actionRow: { flexDirection: 'row', alignItems: 'center', gap: spacingScale.md },
  capacity: { flex: 1 },
});
