import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { spacingScale, type Tone } from '@/theme';

import { ActionButton, type ActionButtonProps } from './ActionButton';
import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { useIsShortWindow } from './useIsShortWindow';

interface EmptyViewProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message?: string;
  action?: ActionButtonProps;
  style?: StyleProp<ViewStyle>;
}

/** Centres itself in the free space of a screen, or fills a `SurfaceCard` with no padding. */
export function EmptyView({
  icon,
  tone,
  title,
  message,
  action,
  style,
}: EmptyViewProps): ReactElement {
  const isCompact = useIsShortWindow();

  return (
    <View style={[styles.container, isCompact && styles.compact, style]}>
      <IconTile icon={icon} tone={tone} size={isCompact ? 'regular' : 'large'} />
      <AppText
        role="heading"
        variant={isCompact ? 'subheading' : 'heading'}
        isCentered
        style={styles.column}
      >
        {title}
      </AppText>
      {message ? (
        <AppText color="textSecondary" isCentered style={styles.column}>
          {message}
        </AppText>
      ) : null}
      {action && <ActionButton style={[styles.column, styles.action]} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacingScale.md,
    padding: spacingScale.xl,
    paddingTop: spacingScale.xxl,
  },
  compact: { gap: spacingScale.sm, padding: spacingScale.lg, paddingTop: spacingScale.lg },
  column: { width: '100%', maxWidth: 340 },
  action: { marginTop: spacingScale.sm },
});
