import { useFocusEffect } from '@react-navigation/native';
import { type ReactElement, type ReactNode, use, useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { palette, spacingScale } from '@/theme';

import { RootToastHostContext } from './ToastProvider';
import { useBottomInset } from './useBottomInset';

interface ScreenFooterProps {
  children: ReactNode;
}

/** The bar at the bottom of a screen. Toasts stay above it while the screen is focused. */
export function ScreenFooter({ children }: ScreenFooterProps): ReactElement {
  const bottomInset = useBottomInset();
  const rootHost = use(RootToastHostContext);
  const [height, setHeight] = useState(0);

  useFocusEffect(
    useCallback(() => {
      rootHost?.setFooterHeight(height);
      return () => rootHost?.setFooterHeight(0);
    }, [height, rootHost]),
  );

  return (
    <View
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      style={[styles.footer, { paddingBottom: bottomInset + spacingScale.md }]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    gap: spacingScale.md,
    paddingHorizontal: spacingScale.lg,
    paddingTop: spacingScale.md,
    borderTopWidth: 1,
    borderTopColor: palette.border,
    backgroundColor: palette.card,
  },
});
