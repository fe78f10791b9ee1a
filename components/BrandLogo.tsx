import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle, Path, Svg } from 'react-native-svg';

import { palette } from '@/theme';

import { AccentGradient } from './AccentGradient';

const CORNER_RADIUS_RATIO = 0.28;

interface BrandLogoProps {
  size?: number;
}

/** Has the geometry of assets/logo.svg, from which the app icons are rendered. */
export function BrandLogo({ size = 64 }: BrandLogoProps): ReactElement {
  return (
    <View
      aria-hidden
      style={[styles.tile, { width: size, height: size, borderRadius: size * CORNER_RADIUS_RATIO }]}
    >
      <AccentGradient direction="diagonal" />
      <Svg width={size} height={size} viewBox="0 0 64 64" style={StyleSheet.absoluteFill}>
        <Path
          d="M19 48V29a13 13 0 0 1 26 0v19"
          fill="none"
          stroke={palette.onAccent}
          strokeWidth={6}
          strokeLinecap="round"
        />
        <Circle cx={32} cy={35} r={4.5} fill={palette.onAccent} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { overflow: 'hidden' },
});
