import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet, View } from 'react-native';

import { AccentGradient } from '@/components/AccentGradient';
import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { useAnnouncement } from '@/components/useAnnouncement';
import { useReducedMotion } from '@/components/useReducedMotion';
import { cornerRadius, spacingScale } from '@/theme';

const INITIAL_SCALE = 0.4;

interface WorkoutSavedHeaderProps {
  newBestCount: number;
}

export function WorkoutSavedHeader({ newBestCount }: WorkoutSavedHeaderProps): ReactElement {
  const { t } = useTranslation();
  const isMotionReduced = useReducedMotion();
  const [scale] = useState(() => new Animated.Value(INITIAL_SCALE));
  const hasNewBest = newBestCount > 0;
  const title = t('diary.summary.saved');
  const message = hasNewBest
    ? t('diary.summary.newBestCount', { count: newBestCount })
    : t('diary.summary.praise');
  useAnnouncement(`${title}. ${message}`);

  useEffect(() => {
    const animation = Animated.spring(scale, { toValue: 1, friction: 4, useNativeDriver: true });
    animation.start();
    return () => animation.stop();
  }, [scale]);

  return (
    <View style={styles.container}>
      <Animated.View
        style={[styles.iconCircle, { transform: [{ scale: isMotionReduced ? 1 : scale }] }]}
      >
        <AccentGradient direction="diagonal" />
        <Icon name={hasNewBest ? 'trophy' : 'check-bold'} size={40} color="onAccent" />
      </Animated.View>
      <AppText role="heading" variant="headline" isCentered>
        {title}
      </AppText>
      <AppText color="textSecondary" isCentered>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: spacingScale.xs, paddingVertical: spacingScale.md },
  iconCircle: {
    width: 80,
    height: 80,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacingScale.sm,
    borderRadius: cornerRadius.full,
    overflow: 'hidden',
  },
});
