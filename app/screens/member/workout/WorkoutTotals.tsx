import { countDraftSets } from '@varco/domain/training/draft';
import { parseDoneSets } from '@varco/domain/training/draftParsing';
import { computeVolume } from '@varco/domain/training/volume';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { ProgressBar } from '@/components/ProgressBar';
import { useTrainingFormatter } from '@/hooks/training/useTrainingFormatter';
import { useDraftState } from '@/hooks/workout/DraftEditorContext';
import { spacingScale } from '@/theme';

export function WorkoutTotals(): ReactElement | null {
  const { t } = useTranslation();
  const { formatVolume } = useTrainingFormatter();
  const { doneSetCount, setCount } = useDraftState(({ draft }) => countDraftSets(draft));
  const volumeKg = useDraftState(({ draft }) =>
    computeVolume(draft.exercises.flatMap(parseDoneSets)),
  );

  if (setCount === 0) return null;
  return (
    <View style={styles.totals}>
      <View style={styles.figures}>
        <AppText variant="caption" color="textSecondary" isTabular>
          {t('workout.setProgress', { doneSetCount, count: setCount })}
        </AppText>
        <AppText variant="label" isTabular>
          {formatVolume(volumeKg)}
        </AppText>
      </View>
      <ProgressBar
        tone="success"
        label={t('workout.setProgressLabel')}
        progress={doneSetCount / setCount}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  totals: { gap: spacingScale.xs },
  figures: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
});
