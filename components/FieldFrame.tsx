import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { controlSize, cornerRadius, palette, spacingScale } from '@/theme';

import { AppText } from './AppText';
import { FieldError } from './FieldError';
import { Icon, type IconName } from './Icon';

export interface FieldProps {
  label: string;
  /** Leaves `label` to screen readers only. */
  isLabelHidden?: boolean;
  icon?: IconName;
  error?: string;
  /** Draws the error border with no message, for fields that share one `FieldError`. */
  isInvalid?: boolean;
  style?: StyleProp<ViewStyle>;
}

interface FieldFrameProps extends FieldProps {
  isFocused: boolean;
  children: ReactNode;
}

/** The label, border, icon and error message that every kind of form field shares. */
export function FieldFrame({
  label,
  isLabelHidden,
  icon,
  error,
  isInvalid = Boolean(error),
  isFocused,
  style,
  children,
}: FieldFrameProps): ReactElement {
  return (
    <View style={[styles.field, style]}>
      {!isLabelHidden && (
        <AppText variant="label" color="textSecondary">
          {label}
        </AppText>
      )}
      <View style={[styles.box, isFocused && styles.focused, isInvalid && styles.invalid]}>
        {icon && <Icon name={icon} size={22} color="textMuted" />}
        {children}
      </View>
      {error ? <FieldError message={error} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  box: {
    minHeight: controlSize.regular,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacingScale.sm,
    paddingHorizontal: spacingScale.md,
    borderWidth: 1,
    borderColor: palette.border,
    borderRadius: cornerRadius.field,
    backgroundColor: palette.raised,
  },
  focused: { borderColor: palette.accent },
  invalid: { borderColor: palette.danger },
});
