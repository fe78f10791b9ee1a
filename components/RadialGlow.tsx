import { type ReactElement, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import { Defs, Ellipse, RadialGradient, Stop, Svg } from 'react-native-svg';

import { palette, type Tone } from '@/theme';

type Percentage = `${number}%`;

/** Positions and radii are percentages of the parent's width (X) and height (Y). */
interface RadialGlowProps {
  tone?: Tone;
  /** The opacity at the centre, from which the glow fades to transparent. */
  opacity?: number;
  centerX?: Percentage;
  centerY?: Percentage;
  radiusX?: Percentage;
  radiusY?: Percentage;
}

/** Fills its parent, behind the siblings that follow it. */
export function RadialGlow({
  tone = 'accent',
  opacity = 0.26,
  centerX = '50%',
  centerY = '50%',
  radiusX = '60%',
  radiusY = '60%',
}: RadialGlowProps): ReactElement {
  const gradientId = useId();

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.glow]}>
      <Svg width="100%" height="100%">
        <Defs>
          <RadialGradient id={gradientId}>
            <Stop offset={0} stopColor={palette[tone]} stopOpacity={opacity} />
            <Stop offset={1} stopColor={palette[tone]} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Ellipse cx={centerX} cy={centerY} rx={radiusX} ry={radiusY} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  glow: { pointerEvents: 'none' },
});
