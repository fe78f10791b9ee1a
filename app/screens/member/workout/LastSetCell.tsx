import type { SetValues } from '@varco/domain/training/exerciseHistory';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { FeedbackPressable } from '@/components/FeedbackPressable';
import { useTrainingFormatter } from '@/hooks/training/useTrainingFormatter';
import { controlSize } from '@/theme';

import { MAX_TABLE_FONT_SCALE, setTableStyles } from './setTableStyles';

interface LastSetCellProps {
  setName: string;
  lastSet: SetValues | undefined;
  onCopy: (values: SetValues) => void;
}

export function LastSetCell({ setName, lastSet, onCopy }: LastSetCellProps): ReactElement {
  const { t } = useTranslation();
  const { formatSet } = useTrainingFormatter();

  if (!lastSet) {
    return (
      <AppText
        aria-hidden
        variant="caption"
        color="textMuted"
        isCentered
        style={setTableStyles.lastTimeColumn}
      >
        –
      </AppText>
    );
  }
  return (
    <FeedbackPressable
      aria-label={t('workout.set.copyLastTime', { setName, values: formatSet(lastSet) })}
      onPress={() => onCopy(lastSet)}
      style={[setTableStyles.lastTimeColumn, styles.button]}
    >
      <AppText
        variant="caption"
        color="textSecondary"
        isCentered
        maxFontSizeMultiplier={MAX_TABLE_FONT_SCALE}
      >
        {formatSet(lastSet)}
      </AppText>
    </FeedbackPressable>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: controlSize.touchTarget, justifyContent: 'center' },
});
