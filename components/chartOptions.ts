import type { CartesianChartTheme } from 'react-native-chart-kit/v2';

import { fontFamily, getToneColor, palette, textStyles, type Tone } from '@/theme';

export interface ChartProps {
  /** Oldest first. A date is a `YYYY-MM-DD` string. */
  points: { date: string; value: number }[];
  tone: Tone;
  /** Replaces the drawing for screen readers. */
  summary: string;
  formatAxisDate: (date: string) => string;
  formatAxisValue: (value: number) => string;
}

export const CHART_HEIGHT = 168;

export const CHART_THEME: CartesianChartTheme = {
  background: palette.card,
  plotBackground: palette.card,
  grid: palette.floating,
  axis: palette.textMuted,
  text: palette.textPrimary,
  mutedText: palette.textMuted,
  typography: { fontFamily: fontFamily.bold, axisLabelSize: textStyles.footnote.fontSize },
};

/** A value of zero keeps a stub, so that it does not look like missing data. */
export const MIN_BAR_HEIGHT = 2;

const DIMMED_BAR_OPACITY = 0.45;

export function getBarColor(tone: Tone, isHighlighted: boolean): string {
  return getToneColor(tone, isHighlighted ? 1 : DIMMED_BAR_OPACITY);
}
