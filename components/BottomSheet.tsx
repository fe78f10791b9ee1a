import { type ReactElement, useRef } from 'react';
import { Modal, Platform, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { DialogProvider } from './DialogProvider';
import { type SheetContentProps, SheetPanel, type SheetPanelHandle } from './SheetPanel';
import { SheetToastHost } from './SheetToastHost';
import { useModalTransition } from './useModalTransition';

interface BottomSheetProps extends SheetContentProps {
  isVisible: boolean;
  /** Called once the sheet has left the screen, so that another modal can be presented. */
  onHidden?: () => void;
}

/**
 * iOS cannot present sibling modals, so the sheet has its own `DialogProvider`. To show a dialog
 * over the sheet, call `useConfirmDialog` in one of its children, not in its parent.
 */
export function BottomSheet({
  isVisible,
  onHidden,
  ...contentProps
}: BottomSheetProps): ReactElement {
  // Android has no `onDismiss` event, and can show a modal while another one is closing.
  const onExitEnd = Platform.OS === 'android' ? onHidden : undefined;
  const { progress, isMounted } = useModalTransition(isVisible, onExitEnd);
  const panel = useRef<SheetPanelHandle>(null);

  return (
    <Modal
      visible={isMounted}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={contentProps.title}
      onRequestClose={() => panel.current?.requestClose()}
      onDismiss={onHidden}
    >
      {/* An Android modal is a separate window, outside the app's gesture root. */}
      <GestureHandlerRootView style={[styles.root, !isVisible && styles.closing]}>
        {/* With a dialog still presented, iOS would dismiss it instead of the sheet. */}
        <DialogProvider isSuspended={!isVisible}>
          <SheetPanel ref={panel} progress={progress} {...contentProps} />
        </DialogProvider>
        {isVisible && <SheetToastHost />}
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
  closing: { pointerEvents: 'none' },
});
