import { type ReactElement, type ReactNode, type Ref, useImperativeHandle } from 'react';
import {
  Animated,
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { cornerRadius, palette, spacingScale } from '@/theme';

import { AppText } from './AppText';
import { ModalBackdrop } from './ModalBackdrop';
import { useSheetDismissal } from './useSheetDismissal';

export interface SheetContentProps {
  title: string;
  /** Leaves `title` as the sheet's accessibility label only. */
  isTitleHidden?: boolean;
  onClose: () => void;
  /** Makes a drag, a backdrop tap and Android's back button ask before calling `onClose`. */
  isDirty?: boolean;
  /** Fills the screen and leaves padding and scrolling to `children`, such as a virtualised list. */
  isFullHeight?: boolean;
  children: ReactNode;
}

export interface SheetPanelHandle {
  requestClose: () => void;
}

interface SheetPanelProps extends SheetContentProps {
  progress: Animated.Value;
  ref: Ref<SheetPanelHandle>;
}

/** The visible part of a `BottomSheet`. */
export function SheetPanel({
  title,
  isTitleHidden = false,
  onClose,
  isDirty = false,
  isFullHeight = false,
  children,
  progress,
  ref,
}: SheetPanelProps): ReactElement {
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const { dragGesture, dragOffset, requestClose } = useSheetDismissal(onClose, isDirty);
  useImperativeHandle(ref, () => ({ requestClose }));

  const slideOffset = progress.interpolate({ inputRange: [0, 1], outputRange: [windowHeight, 0] });
  const positionStyle = {
    marginTop: insets.top + spacingScale.xl,
    transform: [{ translateY: slideOffset }, { translateY: dragOffset }],
  };

  return (
    <KeyboardAvoidingView
      behavior="padding"
      // A flattened view would not receive VoiceOver's escape gesture.
      collapsable={false}
      onAccessibilityEscape={requestClose}
      style={styles.container}
    >
      <ModalBackdrop opacity={progress} onPress={requestClose} />
      <Animated.View style={[styles.panel, isFullHeight && styles.fullHeight, positionStyle]}>
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false} style={styles.header}>
            <View style={styles.dragHandle} />
            {!isTitleHidden && (
              <AppText role="heading" variant="heading">
                {title}
              </AppText>
            )}
          </View>
        </GestureDetector>
        {isFullHeight ? (
          children
        ) : (
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[
              styles.content,
              { paddingBottom: insets.bottom + spacingScale.lg },
            ]}
          >
            {children}
          </ScrollView>
        )}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'flex-end' },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: cornerRadius.sheet,
    borderTopRightRadius: cornerRadius.sheet,
    backgroundColor: palette.card,
  },
  fullHeight: { flex: 1 },
  header: { gap: spacingScale.lg, padding: spacingScale.lg, paddingTop: spacingScale.sm },
  dragHandle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    borderRadius: cornerRadius.full,
    backgroundColor: palette.borderStrong,
  },
  content: { gap: spacingScale.md, paddingHorizontal: spacingScale.lg },
});
