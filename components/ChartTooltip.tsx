import type { ReactElement } from 'react';
import { G, Rect, Text } from 'react-native-svg';

import { cornerRadius, fontFamily, palette, textStyles } from '@/theme';

interface ChartTooltipProps {
  bounds: { x: number; y: number; width: number; height: number };
  caption: string;
  valueText: string;
}

export function ChartTooltip({ bounds, caption, valueText }: ChartTooltipProps): ReactElement {
  const centerX = bounds.x + bounds.width / 2;
  const centerY = bounds.y + bounds.height / 2;

  return (
    <G>
      <Rect {...bounds} rx={cornerRadius.tile} fill={palette.floating} />
      <Text
        x={centerX}
        y={centerY - 6}
        textAnchor="middle"
        fill={palette.textSecondary}
        fontFamily={fontFamily.bold}
        fontSize={textStyles.footnote.fontSize}
      >
        {caption}
      </Text>
      <Text
        x={centerX}
        y={centerY + 13}
        textAnchor="middle"
        fill={palette.textPrimary}
        fontFamily={fontFamily.extraBold}
        fontSize={textStyles.body.fontSize}
      >
        {valueText}
      </Text>
    </G>
  );
}
