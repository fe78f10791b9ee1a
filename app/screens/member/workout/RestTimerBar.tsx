import { REST_EXTENSION_SEC, type RestTimer } from '@varco/domain/training/restTimer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/ActionButton';
import { AppText } from '@/components/AppText';
import { ProgressBar } from '@/components/ProgressBar';
import { useTrainingFormatter } from '@/hooks/training/useTrainingFormatter';
import { useRestCountdown } from '@/hooks/workout/useRestCountdown';
import { spacingScale } from '@/theme';

interface RestTimerBarProps {
  timer: RestTimer;
}

export function RestTimerBar({ timer }: RestTimerBarProps): ReactElement {
  const { t } = useTranslation();
  const { formatDuration } = useTrainingFormatter();
  const { remainingSec, extendRest, stopRest } = useRestCountdown(timer);

  return (
    <>
      <ProgressBar label={t('workout.rest.title')} progress={remainingSec / timer.durationSec} />
      <View style={styles.row}>
        <View accessible role="timer" style={styles.countdown}>
          <AppText variant="overline" color="textMuted">
            {t('workout.rest.title')}
          </AppText>
          <AppText variant="title" isTabular>
            {formatDuration(remainingSec)}
          </AppText>
        </View>
        <ActionButton
          variant="secondary"
          size="compact"
          label={t('workout.rest.extend', { seconds: REST_EXTENSION_SEC })}
          onPress={extendRest}
        />
        <ActionButton
          variant="secondary"
          size="compact"
          label={t('workout.rest.skip')}
          onPress={stopRest}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacingScale.sm },
  countdown: { flexGrow: 1 },
});
