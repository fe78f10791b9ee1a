import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { controlSize, cornerRadius, palette } from '@/theme';

import { FeedbackPressable } from './FeedbackPressable';
import { Icon, type IconName } from './Icon';

const ICON_COLORS = { primary: 'onAccent', secondary: 'textPrimary', plain: 'textMuted' } as const;

interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers; not drawn. */
  label: string;
  onPress: () => void;
  variant?: keyof typeof ICON_COLORS;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'secondary',
  isDisabled,
}: IconButtonProps): ReactElement {
  return (
    <FeedbackPressable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], isDisabled && styles.disabled]}
    >
      <Icon name={icon} size={22} color={ICON_COLORS[variant]} />
    </FeedbackPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: controlSize.touchTarget,
    height: controlSize.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: cornerRadius.full,
  },
  primary: { backgroundColor: palette.accent },
  secondary: { backgroundColor: palette.raised, borderWidth: 1, borderColor: palette.border },
  plain: { backgroundColor: 'transparent' },
  disabled: { opacity: 0.35 },
});
