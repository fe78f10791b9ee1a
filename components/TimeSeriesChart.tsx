import type { ReactElement } from 'react';
import { LineChart, type LineChartTooltipRenderProps } from 'react-native-chart-kit/v2';

import { palette } from '@/theme';

import { ChartFrame } from './ChartFrame';
import { CHART_THEME, type ChartProps } from './chartOptions';
import { ChartTooltip } from './ChartTooltip';

const Y_PADDING_RATIO = 0.12;
/** Keeps a flat series in the middle of the plot, and a tiny change from filling it. */
const MIN_Y_PADDING = 0.5;
/** With more points than this, outlined dots would cover the line. */
const MAX_OUTLINED_DOT_COUNT = 16;
const OUTLINED_DOT = { radius: 3.5, strokeWidth: 2, fill: 'background', stroke: 'series' };
const SMALL_DOT = { radius: 2, strokeWidth: 0, fill: 'series' };

interface TimeSeriesChartProps extends ChartProps {
  formatTooltipDate: (date: string) => string;
  formatTooltipValue: (value: number) => string;
}

function fitYDomain(values: number[]): [number, number] {
  const min = Math.min(...values);
  const max = Math.max(...values);
  const padding = Math.max((max - min) * Y_PADDING_RATIO, MIN_Y_PADDING);
  return [Math.max(min - padding, 0), max + padding];
}

/** A line chart whose x axis is proportional to time. A tap shows the nearest point's tooltip. */
export function TimeSeriesChart({
  points,
  tone,
  summary,
  formatAxisDate,
  formatAxisValue,
  formatTooltipDate,
  formatTooltipValue,
}: TimeSeriesChartProps): ReactElement {
  // A `Date` only positions a point. Labels come from the strings, which no timezone can shift.
  const rows = points.map(({ date, value }) => ({ time: new Date(date), value }));
  const axisLabels = points.map(({ date }) => formatAxisDate(date));

  function renderTooltip(tooltip: LineChartTooltipRenderProps): ReactElement | null {
    const { index, x, y, width, height } = tooltip;
    const point = points[index];
    if (!point) return null;
    return (
      <ChartTooltip
        bounds={{ x, y, width, height }}
        caption={formatTooltipDate(point.date)}
        valueText={formatTooltipValue(point.value)}
      />
    );
  }

  return (
    <ChartFrame>
      {(size) => (
        <LineChart
          // The selection is an index, so it resets when the dates change.
          key={axisLabels.join()}
          {...size}
          data={rows}
          xKey="time"
          series={[{ yKey: 'value', color: palette[tone], strokeWidth: 2.5 }]}
          yDomain={fitYDomain(points.map(({ value }) => value))}
          theme={CHART_THEME}
          area
          areaFill={{ fromOpacity: 0.3, toOpacity: 0 }}
          dots={points.length > MAX_OUTLINED_DOT_COUNT ? SMALL_DOT : OUTLINED_DOT}
          activeDot={{ radius: 5.5, strokeWidth: 2, fill: 'series', stroke: palette.textPrimary }}
          showHorizontalGridLines
          legend={false}
          labelMinGap={16}
          formatXLabel={(_, index) => axisLabels[index] ?? ''}
          formatYLabel={formatAxisValue}
          interaction="tap"
          tooltip={{ width: 104, padding: 6, positionAnimationDuration: 0 }}
          renderTooltip={renderTooltip}
          accessibilityLabel={summary}
        />
      )}
    </ChartFrame>
  );
}
