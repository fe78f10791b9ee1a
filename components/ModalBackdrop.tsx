import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Pressable, StyleSheet } from 'react-native';

import { palette } from '@/theme';

interface ModalBackdropProps {
  opacity: Animated.Value;
  onPress: () => void;
}

export function ModalBackdrop({ opacity, onPress }: ModalBackdropProps): ReactElement {
  const { t } = useTranslation();

  return (
    <Animated.View style={[StyleSheet.absoluteFill, { opacity }]}>
      <Pressable
        role="button"
        aria-label={t('common.close')}
        onPress={() => onPress()}
        style={styles.scrim}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: palette.scrim },
});
