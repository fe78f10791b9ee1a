import type { ExerciseSummary } from '@varco/domain/training/diarySummary';
import type { Exercise } from '@varco/domain/training/exercise';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ExerciseThumbnail } from '@/app/screens/shared/exercises/ExerciseThumbnail';
import { AppText } from '@/components/AppText';
import { ListGroup } from '@/components/ListGroup';
import { ListItem } from '@/components/ListItem';
import { StatusChip } from '@/components/StatusChip';
import { useTrainingFormatter } from '@/hooks/training/useTrainingFormatter';
import { spacingScale } from '@/theme';

interface ExerciseSummaryCardProps {
  summary: ExerciseSummary;
  exercise: Exercise | undefined;
  onPress: () => void;
}

export function ExerciseSummaryCard({
  summary,
  exercise,
  onPress,
}: ExerciseSummaryCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatSetWithUnit, formatVolume } = useTrainingFormatter();
  const { sets, volumeKg, newBestIndex } = summary;
  const subtitle = [
    t('training.setCount', { count: sets.length }),
    volumeKg > 0 ? formatVolume(volumeKg) : t('training.bodyWeight'),
  ].join(' · ');

  return (
    <ListGroup>
      <ListItem
        title={exercise?.name ?? t('training.unknownExercise')}
        subtitle={subtitle}
        leading={<ExerciseThumbnail exercise={exercise} />}
        hasChevron
        onPress={onPress}
      />
      <View style={styles.sets}>
        {sets.map((set, index) => (
          <View key={index} accessible style={styles.set}>
            <AppText variant="caption" color="textSecondary" isTabular style={styles.setNumber}>
              {t('diary.summary.setNumber', { setNumber: index + 1 })}
            </AppText>
            {index === newBestIndex && (
              <StatusChip tone="warning" icon="trophy" label={t('training.newBest')} />
            )}
            <AppText variant="bodyStrong" isTabular>
              {formatSetWithUnit(set)}
            </AppText>
          </View>
        ))}
      </View>
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  sets: {
    gap: spacingScale.sm,
    paddingHorizontal: spacingScale.lg,
    paddingVertical: spacingScale.md,
  },
  set: { flexDirection: 'row', alignItems: 'center', gap: spacingScale.sm },
  setNumber: { flexGrow: 1 },
});
