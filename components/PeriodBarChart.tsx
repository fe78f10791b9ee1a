import type { ReactElement } from 'react';
import { BarChart, type BarChartRenderBarProps } from 'react-native-chart-kit/v2';
import { Rect } from 'react-native-svg';

import { ChartFrame } from './ChartFrame';
import { CHART_THEME, type ChartProps, getBarColor, MIN_BAR_HEIGHT } from './chartOptions';

const Y_TICK_COUNT = 4;

interface PeriodBarChartProps extends ChartProps {
  selectedIndex: number;
  onSelect: (index: number) => void;
}

/** One bar for each period, such as a week. `points` are dated on the first day of their period. */
export function PeriodBarChart({
  points,
  tone,
  summary,
  formatAxisDate,
  formatAxisValue,
  selectedIndex,
  onSelect,
}: PeriodBarChartProps): ReactElement {
  // An axis that reaches `Y_TICK_COUNT` has no fractional ticks.
  const maxValue = Math.max(Y_TICK_COUNT, ...points.map(({ value }) => value));

  function renderBar({ bar, radius }: BarChartRenderBarProps): ReactElement {
    const height = Math.max(bar.height, MIN_BAR_HEIGHT);
    return (
      <Rect
        testID="period-bar"
        x={bar.x}
        y={bar.baselineY - height}
        width={bar.width}
        height={height}
        rx={radius}
        fill={getBarColor(tone, bar.dataIndex === selectedIndex)}
      />
    );
  }

  return (
    <ChartFrame>
      {(size) => (
        <BarChart
          {...size}
          data={points}
          xKey="date"
          yKey="value"
          yDomain={{ min: 0, max: maxValue, nice: true }}
          yTickCount={Y_TICK_COUNT}
          theme={CHART_THEME}
          barRadius={3}
          barWidthRatio={0.86}
          renderBar={renderBar}
          formatXLabel={(date) => formatAxisDate(String(date))}
          formatYLabel={formatAxisValue}
          interaction={{ mode: 'tap', onSelect: ({ dataIndex }) => onSelect(dataIndex) }}
          selectionAnimation={false}
          tooltip={false}
          accessibilityLabel={summary}
        />
      )}
    </ChartFrame>
  );
}
