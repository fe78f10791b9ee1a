import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { FieldError } from './FieldError';

interface FieldGroupProps {
  label: string;
  error?: string;
  children: ReactNode;
}

/** One label and one error message for content that is not a single bordered field. */
export function FieldGroup({ label, error, children }: FieldGroupProps): ReactElement {
  return (
    <View style={styles.group}>
      <AppText variant="label" color="textSecondary">
        {label}
      </AppText>
      {children}
      {error !== undefined && <FieldError message={error} />}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: 6 },
});
