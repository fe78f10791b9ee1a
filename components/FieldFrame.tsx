import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { controlSize, cornerRadius, palette, spacingScale } from '@/theme';

import { FieldGroup, type FieldGroupProps } from './FieldGroup';
import { Icon, type IconName } from './Icon';

export interface FieldProps extends Omit<FieldGroupProps, 'children'> {
  icon?: IconName;
  /** Draws the error border with no message, for fields that share one `FieldError`. */
  isInvalid?: boolean;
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
    <FieldGroup label={label} isLabelHidden={isLabelHidden} error={error} style={style}>
      <View style={[styles.box, isFocused && styles.focused, isInvalid && styles.invalid]}>
        {icon && <Icon name={icon} size={22} color="textMuted" />}
        {children}
      </View>
    </FieldGroup>
  );
}

const styles = StyleSheet.create({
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
