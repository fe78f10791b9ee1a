import type { Lesson } from '@varco/domain/lessons/lesson';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CapacityMeter } from '@/app/screens/shared/lessons/CapacityMeter';
import { AppText } from '@/components/AppText';
import { StatusChip } from '@/components/StatusChip';
import { spacingScale } from '@/theme';

interface LessonOccupancyProps {
  lesson: Pick<Lesson, 'capacity' | 'bookedCount'>;
  attendedCount: number;
  noShowCount: number;
}

export function LessonOccupancy({
  lesson,
  attendedCount,
  noShowCount,
}: LessonOccupancyProps): ReactElement {
  const { t } = useTranslation();

  return (
    <>
      <View>
        <AppText variant="heading">
          {t('roster.occupancy', { count: lesson.bookedCount, capacity: lesson.capacity })}
        </AppText>
        <CapacityMeter lesson={lesson} />
      </View>
      {attendedCount + noShowCount > 0 && (
        <View style={styles.attendance}>
          <StatusChip tone="success" label={t('roster.attendedCount', { count: attendedCount })} />
          {noShowCount > 0 && (
            <StatusChip tone="warning" label={t('roster.noShowCount', { count: noShowCount })} />
          )}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  attendance: { flexDirection: 'row', flexWrap: 'wrap', gap: spacingScale.sm },
});
