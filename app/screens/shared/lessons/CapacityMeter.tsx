import type { Lesson } from '@varco/domain/lessons/lesson';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { ProgressBar } from '@/components/ProgressBar';
import { spacingScale, type Tone } from '@/theme';

const LOW_REMAINING_CAPACITY = 3;

interface CapacityMeterProps {
  lesson: Pick<Lesson, 'capacity' | 'bookedCount'>;
  /** Replaces the remaining capacity as the text above the bar. */
  label?: string;
}

function getCapacityTone(remainingCapacity: number): Tone {
  if (remainingCapacity <= 0) return 'danger';
  return remainingCapacity <= LOW_REMAINING_CAPACITY ? 'warning' : 'neutral';
}

export function CapacityMeter({ lesson, label }: CapacityMeterProps): ReactElement {
  const { t } = useTranslation();
  const { capacity, bookedCount } = lesson;
  const remainingCapacity = capacity - bookedCount;
  const tone = getCapacityTone(remainingCapacity);
  const defaultLabel =
    remainingCapacity > 0
      ? t('lessons.remainingCapacity', { count: remainingCapacity })
      : t('errors.lessonFull');

  return (
    <View style={styles.meter}>
      <AppText variant="label" color={tone}>
        {label ?? defaultLabel}
      </AppText>
      <ProgressBar
        label={t('lessons.occupancy', { bookedCount, capacity })}
        progress={bookedCount / capacity}
        tone={tone}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { gap: spacingScale.xs },
});
