import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton, type ActionButtonProps } from '@/components/ActionButton';
import { useIsLargeText } from '@/components/useIsLargeText';
import { spacingScale } from '@/theme';

interface DecisionButtonsProps {
  rejectButton: ActionButtonProps;
  acceptButton: ActionButtonProps;
}

/** Two mutually exclusive actions: each is disabled while the other is loading. */
export function DecisionButtons({
  rejectButton,
  acceptButton,
}: DecisionButtonsProps): ReactElement {
  const isLargeText = useIsLargeText();

  return (
    <View style={isLargeText ? styles.column : styles.row}>
      <ActionButton
        variant="danger"
        size="compact"
        isDisabled={acceptButton.isLoading}
        {...rejectButton}
      />
      <ActionButton
        size="compact"
        isDisabled={rejectButton.isLoading}
        style={!isLargeText && styles.acceptButton}
        {...acceptButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacingScale.md },
  acceptButton: { flex: 1 },
  column: { gap: spacingScale.md },
});
