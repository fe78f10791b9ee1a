import { useState } from 'react';
import {
  RefreshControl,
  type ScrollViewProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { palette, spacingScale } from '@/theme';

import { useBottomInset } from './useBottomInset';

export interface ScreenScrollOptions {
  /**
   * Enables pull-to-refresh. The spinner shows until a returned promise settles, and the handler
   * reports its own failure.
   */
  onRefresh?: () => Promise<unknown> | void;
  contentStyle?: StyleProp<ViewStyle>;
}

type ScreenScrollProps = Pick<
  ScrollViewProps,
  'contentContainerStyle' | 'keyboardShouldPersistTaps' | 'refreshControl' | 'tabIndex'
>;

export function useScreenScrollProps({
  onRefresh,
  contentStyle,
  hasFooter,
}: ScreenScrollOptions & { hasFooter: boolean }): ScreenScrollProps {
  const bottomInset = useBottomInset();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const paddingBottom = spacingScale.xl + (hasFooter ? 0 : bottomInset);

  async function handleRefresh(): Promise<void> {
    setIsRefreshing(true);
    try {
      await onRefresh?.();
    } finally {
      setIsRefreshing(false);
    }
  }

  return {
    contentContainerStyle: [styles.content, { paddingBottom }, contentStyle],
    keyboardShouldPersistTaps: 'handled',
    // Lets a hardware keyboard scroll a screen that contains no control.
    tabIndex: 0,
    refreshControl: onRefresh && (
      <RefreshControl
        refreshing={isRefreshing}
        onRefresh={() => void handleRefresh()}
        tintColor={palette.accent}
        colors={[palette.accent]}
        progressBackgroundColor={palette.raised}
      />
    ),
  };
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacingScale.lg },
});
