import type { Lesson } from '@varco/domain/lessons/lesson';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { StatusChip, type StatusChipProps } from '@/components/StatusChip';
import { SurfaceCard } from '@/components/SurfaceCard';
import { useIsLargeText } from '@/components/useIsLargeText';
import { useFormatter } from '@/hooks/useFormatter';
import { spacingScale, type Tone } from '@/theme';

interface LessonCardProps {
  lesson: Lesson;
  /** Tints the border. */
  tone?: Tone;
  chip?: StatusChipProps;
  /** Greys the time and the title, as for a cancelled lesson. */
  isMuted?: boolean;
  /** Placed below the room and the instructor. */
  children?: ReactNode;
}

export function LessonCard({
  lesson,
  tone,
  chip,
  isMuted = false,
  children,
}: LessonCardProps): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const { formatTime } = useFormatter();
  const isCancelled = lesson.state === 'cancelled';
  const color = isMuted || isCancelled ? 'textMuted' : 'textPrimary';

  return (
    <SurfaceCard tone={tone} style={[styles.card, isLargeText && styles.wrapped]}>
      <View style={styles.schedule}>
        <AppText variant="subheading" color={color} isTabular>
          {formatTime(lesson.startAt)}
        </AppText>
        <AppText variant="footnote" color="textMuted">
          {t('lessons.duration', { minutes: lesson.durationMin })}
        </AppText>
      </View>
      <View style={[styles.details, isLargeText && styles.fullWidth]}>
        <View style={styles.titleRow}>
          <AppText
            variant="subheading"
            color={color}
            style={[styles.title, isCancelled && styles.cancelledTitle]}
          >
            {lesson.title}
          </AppText>
          {chip && <StatusChip {...chip} />}
        </View>
        <AppText variant="caption" color="textSecondary">
          {lesson.room} · {lesson.instructor}
        </AppText>
        {children}
      </View>
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row' },
  schedule: { minWidth: 52, gap: spacingScale.xxs },
  details: { flex: 1, gap: spacingScale.xs },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacingScale.xs,
  },
  title: { flexShrink: 1 },
  cancelledTitle: { textDecorationLine: 'line-through' },
  wrapped: { flexWrap: 'wrap' },
  fullWidth: { flexBasis: '100%' },
});
