import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { FeedbackPressable } from '@/components/FeedbackPressable';
import { Icon } from '@/components/Icon';
import { cornerRadius, gradients, palette, spacingScale } from '@/theme';

import { type OpenButtonState, TONES_BY_STATE } from './openButtonState';
import { PulseRings } from './PulseRings';

const BUTTON_DIAMETER = 156;
/** The circle does not grow with the system font size. */
const MAX_FONT_SCALE = 1.5;

interface OpenButtonProps {
  state: OpenButtonState;
  accessibilityHint: string;
  /** Also called in state `disabled`, so that the handler can give the reason. */
  onPress: () => void;
}

export function OpenButton({ state, accessibilityHint, onPress }: OpenButtonProps): ReactElement {
  const { t } = useTranslation();
  const tone = TONES_BY_STATE[state];
  const isDisabled = state === 'disabled';
  const color = isDisabled ? 'textMuted' : 'onAccent';

  function renderContent(): ReactElement {
    if (state === 'sending')
      return <ActivityIndicator aria-hidden size="large" color={palette[color]} />;
    if (state === 'succeeded') return <Icon name="check-bold" size={56} color={color} />;
    if (state === 'failed') return <Icon name="close-thick" size={56} color={color} />;
    return (
      <>
        <Icon name="door-open" size={48} color={color} />
        <AppText variant="headline" color={color} maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {t('badge.open')}
        </AppText>
      </>
    );
  }

  return (
    <View style={styles.container}>
      {!isDisabled && (
        <PulseRings tone={tone} isPulsing={state === 'idle' || state === 'sending'} />
      )}
      <FeedbackPressable
        aria-label={t('badge.open')}
        aria-busy={state !== 'idle' && !isDisabled}
        accessibilityHint={accessibilityHint}
        onPress={onPress}
        style={styles.circle}
      >
        <LinearGradient
          colors={gradients[tone]}
          start={{ x: 0.2, y: 0 }}
          end={{ x: 0.8, y: 1 }}
          style={[styles.circle, styles.content, isDisabled && styles.disabled]}
        >
          {renderContent()}
        </LinearGradient>
      </FeedbackPressable>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignSelf: 'center', marginVertical: spacingScale.xxl },
  circle: { width: BUTTON_DIAMETER, height: BUTTON_DIAMETER, borderRadius: cornerRadius.full },
  content: { alignItems: 'center', justifyContent: 'center' },
  disabled: { borderWidth: 1, borderColor: palette.borderStrong },
});
