import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { controlSize, type PaletteColor } from '@/theme';

import { AppText } from './AppText';
import { FeedbackPressable } from './FeedbackPressable';

export interface TextLinkProps {
  label: string;
  onPress: () => void;
  color?: PaletteColor;
  style?: StyleProp<ViewStyle>;
}

export function TextLink({ label, onPress, color = 'accent', style }: TextLinkProps): ReactElement {
  return (
    <FeedbackPressable onPress={() => onPress()} style={[styles.link, style]}>
      <AppText variant="label" color={color} isCentered>
        {label}
      </AppText>
    </FeedbackPressable>
  );
}

const styles = StyleSheet.create({
  link: {
    minWidth: controlSize.touchTarget,
    minHeight: controlSize.touchTarget,
    justifyContent: 'center',
  },
});
