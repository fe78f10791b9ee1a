import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from './AppText';
import { FieldError } from './FieldError';

export interface FieldGroupProps {
  label: string;
  /** Leaves `label` to screen readers only. */
  isLabelHidden?: boolean;
  error?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** One label above `children` and one error message below them. */
export function FieldGroup({
  label,
  isLabelHidden,
  error,
  style,
  children,
}: FieldGroupProps): ReactElement {
  return (
    <View style={[styles.group, style]}>
      {!isLabelHidden && (
        <AppText variant="label" color="textSecondary">
          {label}
        </AppText>
      )}
      {children}
      {error ? <FieldError message={error} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: 6 },
});
