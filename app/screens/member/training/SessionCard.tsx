import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { RadialGlow } from '@/components/RadialGlow';
import { SurfaceCard } from '@/components/SurfaceCard';
import { useIsLargeText } from '@/components/useIsLargeText';
import { spacingScale } from '@/theme';

interface SessionCardProps {
  overline: string;
  title: string;
  subtitle: string;
  /** True for the card that holds the screen's primary action. */
  isHighlighted: boolean;
  trailing?: ReactNode;
  children: ReactNode;
}

export function SessionCard({
  overline,
  title,
  subtitle,
  isHighlighted,
  trailing,
  children,
}: SessionCardProps): ReactElement {
  const isLargeText = useIsLargeText();

  return (
    <SurfaceCard tone={isHighlighted ? 'accent' : undefined}>
      {isHighlighted && <RadialGlow centerX="0%" centerY="0%" radiusX="90%" radiusY="160%" />}
      <View style={[styles.header, isLargeText && styles.wrapped]}>
        <View style={[styles.text, isLargeText && styles.fullWidth]}>
          <AppText variant="overline" color={isHighlighted ? 'accentLight' : 'textMuted'}>
            {overline}
          </AppText>
          <AppText role="heading" variant="headline">
            {title}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {subtitle}
          </AppText>
        </View>
        {trailing}
      </View>
      {children}
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacingScale.md },
  text: { flex: 1 },
  wrapped: { flexWrap: 'wrap', justifyContent: 'flex-end' },
  fullWidth: { flexBasis: '100%' },
});
