import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { palette, spacingScale } from '@/theme';

import { ScreenFooter } from './ScreenFooter';

export interface ScreenSlots {
  /** Fixed above the content: a `ScreenTitleBar`, then any search field or filter. */
  header?: ReactNode;
  /** Fixed below the content and above the keyboard. */
  footer?: ReactNode;
  /** Drawn behind the whole screen, status bar included. */
  backdrop?: ReactNode;
}

interface ScreenFrameProps extends ScreenSlots {
  children: ReactNode;
}

/** The safe areas and keyboard avoidance that `ScrollScreen` and `ListScreen` share. */
export function ScreenFrame({
  header,
  footer,
  backdrop,
  children,
}: ScreenFrameProps): ReactElement {
  const { top, left, right } = useSafeAreaInsets();

  return (
    // An edge-to-edge Android window is not resized for the keyboard, so it needs padding too.
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      {backdrop}
      <View style={[styles.safeArea, { marginTop: top, marginLeft: left, marginRight: right }]}>
        {header ? <View style={styles.header}>{header}</View> : null}
        {children}
        {footer ? <ScreenFooter>{footer}</ScreenFooter> : null}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: palette.background },
  safeArea: { flex: 1 },
  header: {
    gap: spacingScale.md,
    paddingHorizontal: spacingScale.lg,
    paddingVertical: spacingScale.md,
  },
});
