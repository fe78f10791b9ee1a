import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Modal, ScrollView, StyleSheet, View } from 'react-native';

import { cornerRadius, floatingShadow, palette, spacingScale } from '@/theme';

import { ActionButton, type ActionButtonProps } from './ActionButton';
import { AppText } from './AppText';
import { ModalBackdrop } from './ModalBackdrop';
import { useModalTransition } from './useModalTransition';

export interface ConfirmationRequest {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface ConfirmDialogProps extends ConfirmationRequest {
  /** A third answer, shown between the other two. */
  alternative?: Pick<ActionButtonProps, 'label' | 'onPress'>;
  onAnswer: (isConfirmed: boolean) => void;
}

/** Has no exit animation: iOS cannot present or dismiss another modal while one is closing. */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  alternative,
  onAnswer,
}: ConfirmDialogProps): ReactElement {
  const { t } = useTranslation();
  const { progress } = useModalTransition(true);
  const scale = progress.interpolate({ inputRange: [0, 1], outputRange: [0.94, 1] });

  function handleCancel(): void {
    onAnswer(false);
  }

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={handleCancel}
    >
      <View
        // A flattened view would not receive VoiceOver's escape gesture.
        collapsable={false}
        onAccessibilityEscape={handleCancel}
        style={styles.container}
      >
        <ModalBackdrop opacity={progress} onPress={handleCancel} />
        <Animated.View
          testID="confirm-dialog"
          style={[styles.dialog, { opacity: progress, transform: [{ scale }] }]}
        >
          <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
            <AppText role="heading" variant="heading">
              {title}
            </AppText>
            <AppText color="textSecondary" style={styles.message}>
              {message}
            </AppText>
            <ActionButton
              variant={isDestructive ? 'danger' : 'primary'}
              label={confirmLabel}
              onPress={() => onAnswer(true)}
            />
            {alternative && <ActionButton variant="secondary" {...alternative} />}
            <ActionButton
              variant={alternative ? 'text' : 'secondary'}
              label={cancelLabel ?? t('common.cancel')}
              onPress={handleCancel}
            />
          </ScrollView>
        </Animated.View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: spacingScale.xl },
  dialog: {
    width: '100%',
    maxWidth: 380,
    maxHeight: '85%',
    borderWidth: 1,
    borderColor: palette.border,
    borderRadius: cornerRadius.sheet,
    backgroundColor: palette.card,
    boxShadow: floatingShadow,
  },
  content: { gap: spacingScale.sm, padding: spacingScale.xl },
  message: { marginBottom: spacingScale.md },
});
