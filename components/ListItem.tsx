import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { controlSize, type PaletteColor, spacingScale } from '@/theme';

import { AppText } from './AppText';
import { FeedbackPressable } from './FeedbackPressable';
import { Icon } from './Icon';
import { useIsLargeText } from './useIsLargeText';

export interface ListItemProps {
  title: string;
  titleColor?: PaletteColor;
  subtitle?: string;
  /** Usually an `IconTile` or a `MemberPhoto`. */
  leading?: ReactNode;
  trailing?: ReactNode;
  /** A line below the subtitle, for a chip that is too wide for `trailing`. */
  footer?: ReactNode;
  hasChevron?: boolean;
  /** Pass false inside a card that has its own padding. */
  isPadded?: boolean;
  onPress?: () => void;
  /** Replaces the text of a pressable row for screen readers. */
  accessibilityLabel?: string;
}

export function ListItem({
  title,
  titleColor,
  subtitle,
  leading,
  trailing,
  footer,
  hasChevron,
  isPadded = true,
  onPress,
  accessibilityLabel,
}: ListItemProps): ReactElement {
  const isLargeText = useIsLargeText();
  const rowStyle = [styles.row, isPadded && styles.padded, isLargeText && styles.wrappedRow];
  const content = (
    <>
      {leading}
      <View style={[styles.text, isLargeText && styles.wideText]}>
        <AppText variant="bodyStrong" color={titleColor}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" color="textSecondary">
            {subtitle}
          </AppText>
        ) : null}
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </View>
      {trailing}
      {hasChevron && <Icon name="chevron-right" color="textMuted" />}
    </>
  );

  if (!onPress) return <View style={rowStyle}>{content}</View>;
  return (
    <FeedbackPressable aria-label={accessibilityLabel} onPress={() => onPress()} style={rowStyle}>
      {content}
    </FeedbackPressable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: controlSize.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacingScale.md,
  },
  padded: { paddingHorizontal: spacingScale.lg, paddingVertical: spacingScale.md },
  text: { flex: 1 },
  footer: { flexDirection: 'row', marginTop: spacingScale.xs },
  // A wide `trailing` moves to its own line, instead of leaving the title no room.
  wrappedRow: { flexWrap: 'wrap', justifyContent: 'flex-end' },
  wideText: { flexBasis: '50%' },
});
