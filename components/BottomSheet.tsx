import { type ReactElement, useRef } from 'react';
import { Modal, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { DialogProvider } from './DialogProvider';
import { type SheetContentProps, SheetPanel, type SheetPanelHandle } from './SheetPanel';
import { SheetToastHost } from './SheetToastHost';
import { useModalTransition } from './useModalTransition';

interface BottomSheetProps extends SheetContentProps {
  isVisible: boolean;
}

/**
 * iOS cannot present sibling modals, so the sheet has its own `DialogProvider`. To show a dialog
 * over the sheet, call `useConfirmDialog` in one of its children, not in its parent.
 */
export function BottomSheet({ isVisible, ...contentProps }: BottomSheetProps): ReactElement | null {
  const { progress, isMounted } = useModalTransition(isVisible);
  const panel = useRef<SheetPanelHandle>(null);

  if (!isMounted) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={contentProps.title}
      onRequestClose={() => panel.current?.requestClose()}
    >
      {/* An Android modal is a separate window, outside the app's gesture root. */}
      <GestureHandlerRootView style={[styles.root, !isVisible && styles.closing]}>
        <DialogProvider>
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
