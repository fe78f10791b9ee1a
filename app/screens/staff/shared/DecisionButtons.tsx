import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton, type ActionButtonProps } from '@/components/ActionButton';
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
  return (
    <View style={styles.row}>
      <ActionButton
        variant="danger"
        size="compact"
        isDisabled={acceptButton.isLoading}
        {...rejectButton}
      />
      <ActionButton
        size="compact"
        isDisabled={rejectButton.isLoading}
        style={styles.acceptButton}
        {...acceptButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacingScale.md },
  acceptButton: { flex: 1 },
});
