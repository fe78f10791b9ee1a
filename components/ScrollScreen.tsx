import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { spacingScale } from '@/theme';

import { ScreenFrame, type ScreenSlots } from './ScreenFrame';
import { type ScreenScrollOptions, useScreenScrollProps } from './useScreenScrollProps';

interface ScrollScreenProps extends ScreenSlots, ScreenScrollOptions {
  children: ReactNode;
}

/** A screen whose children scroll, `spacingScale.md` apart. */
export function ScrollScreen({
  onRefresh,
  contentStyle,
  children,
  ...slots
}: ScrollScreenProps): ReactElement {
  const scrollProps = useScreenScrollProps({
    onRefresh,
    contentStyle: [styles.content, contentStyle],
    hasFooter: Boolean(slots.footer),
  });

  return (
    <ScreenFrame {...slots}>
      <ScrollView {...scrollProps}>{children}</ScrollView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacingScale.md },
});
