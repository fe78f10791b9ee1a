import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { controlSize, cornerRadius, getToneFill, palette, spacingScale } from '@/theme';

import { AccentGradient } from './AccentGradient';
import { AppText } from './AppText';
import { FeedbackPressable } from './FeedbackPressable';
import { Icon, type IconName } from './Icon';

const CONTENT_COLORS = {
  primary: 'onAccent',
  secondary: 'textPrimary',
  danger: 'danger',
  text: 'textSecondary',
  muted: 'textMuted',
} as const;

export interface ActionButtonProps {
  label: string;
  onPress: () => void;
  /** `muted` looks disabled but still calls `onPress`, so that the handler can give the reason. */
  variant?: keyof typeof CONTENT_COLORS;
  size?: 'regular' | 'compact';
  icon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Replaces `label` for screen readers where several buttons share a label. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function ActionButton({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  isLoading = false,
  isDisabled = false,
  accessibilityLabel = label,
  style,
}: ActionButtonProps): ReactElement {
  const appearance = isDisabled ? 'muted' : variant;
  const contentColor = CONTENT_COLORS[appearance];

  return (
    <FeedbackPressable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[styles.button, styles[size], styles[appearance], style]}
    >
      {appearance === 'primary' && <AccentGradient direction="horizontal" />}
      {/* The hidden label keeps the button's width constant while it is loading. */}
      <View style={[styles.content, isLoading && styles.hidden]}>
        {icon && <Icon name={icon} color={contentColor} />}
        <AppText
          variant={variant === 'text' ? 'label' : 'button'}
          color={contentColor}
          isCentered
          style={styles.label}
        >
          {label}
        </AppText>
      </View>
      {isLoading && (
        <ActivityIndicator
          aria-hidden
          color={palette[contentColor]}
          style={StyleSheet.absoluteFill}
        />
      )}
    </FeedbackPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    justifyContent: 'center',
    paddingHorizontal: spacingScale.lg,
    paddingVertical: spacingScale.sm,
    overflow: 'hidden',
  },
  regular: { minHeight: controlSize.regular, borderRadius: cornerRadius.button },
  compact: { minHeight: controlSize.touchTarget, borderRadius: cornerRadius.field },
  primary: { backgroundColor: palette.accent },
  secondary: { backgroundColor: palette.raised, borderWidth: 1, borderColor: palette.border },
  danger: { backgroundColor: getToneFill('danger') },
  text: { backgroundColor: 'transparent' },
  muted: { backgroundColor: palette.raised },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacingScale.sm,
  },
  label: { flexShrink: 1 },
  hidden: { opacity: 0 },
});
