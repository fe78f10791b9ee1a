import { screen, userEvent } from '@testing-library/react-native';
import {
  buildMetricSeries,
  compareMeasurements,
  METRICS,
} from '@varco/domain/progress/metricSeries';
import { Settings } from 'luxon';

import { CHART_HEIGHT } from '@/components/chartOptions';
import {
  getChartDots,
  getChartTexts,
  layOutChart,
  tapChart,
  waitForChartFrame,
} from '@/tests/support/progress/chartSteps';
import { renderComponent } from '@/tests/support/renderComponent';

import { MeasurementListItem } from './MeasurementListItem';
import { MetricOverview } from './MetricOverview';

jest.mock('@/hooks/useSession', () => ({
  useSession: () => ({ centre: { timezone: 'Europe/Rome' } }),
}));
jest.mock('@/hooks/useToday', () => ({ useToday: () => '2027-06-20' }));

function buildMeasurement(date, weightKg, fatMassKg = null) {
  return { date, weightKg, fatMassKg, muscleMassKg: null, bodyFatPct: null };
}

const MARCH_MEASUREMENTS = [
  buildMeasurement('2027-03-01', 80, 16),
  buildMeasurement('2027-03-02', 79.5),
  buildMeasurement('2027-03-10', 79, 15),
];

function renderOverview(measurements, languageTag?) {
  const records = [...measurements].sort(compareMeasurements);
  const series = METRICS.map((metric) => buildMetricSeries(records, metric, '2026-12-20'));
  renderComponent(<MetricOverview metricSeries={series} monthCount={6} />, languageTag);
}

async function renderChart(measurements = MARCH_MEASUREMENTS) {
  renderOverview(measurements);
  await layOutChart();
}

describe('line chart', () => {
  it('draws one measurement as a visible point', async () => {
    await renderChart([buildMeasurement('2027-03-01', 80)]);

    const visibleDots = getChartDots().filter(
      ({ cx, cy, r }) => r > 0 && cx > r && cy > r && cy < CHART_HEIGHT,
    );

    expect(visibleDots).toHaveLength(1);
  });

  it('spaces 1, 2 and 10 March in the ratio 1:8', async () => {
    await renderChart();

    const [first, second, third] = getChartDots();

    expect((third.cx - second.cx) / (second.cx - first.cx)).toBeCloseTo(8);
  });

  it('fits the y axis to the data', async () => {
    await renderChart();

    expect(getChartTexts().map(Number).filter(Number.isFinite)).toEqual([78.5, 79, 79.5, 80, 80.5]);
  });

  it('draws no point for a blank value', async () => {
    await renderChart();

    await userEvent.press(screen.getByRole('tab', { name: /^Fat mass/ }));
    await waitForChartFrame();

    expect(getChartDots()).toHaveLength(2);
  });

  it('shows the date and value of a tapped point', async () => {
    await renderChart();
    const { cx, cy } = getChartDots()[1];

    await tapChart(cx, cy);

    expect(getChartTexts()).toEqual(expect.arrayContaining(['2 Mar 2027', '79.5\u00a0kg']));
  });

  it('has a text summary', async () => {
    await renderChart();

    expect(
      screen.getByLabelText(
        'Weight chart, 3 points: from 80.0 kg (1 Mar 2027) to 79.0 kg (10 Mar 2027).',
      ),
    ).toBeOnTheScreen();
  });

  it('explains a range with no values', () => {
    renderOverview([buildMeasurement('2026-01-05', 80)]);

    expect(screen.getByText(/^Nothing in the last 6 months/)).toBeOnTheScreen();
  });
});

describe('tiles', () => {
  it.each([
    ['en-GB', 'Weight, 79.0 kg, change −1.0'],
    ['it-IT', 'Peso, 79,0 kg, variazione −1,0'],
  ])('give the latest value and the change in %s', (languageTag, name) => {
    renderOverview(MARCH_MEASUREMENTS, languageTag);

    expect(screen.getByRole('tab', { name })).toBeOnTheScreen();
  });
});

describe('a phone in Los Angeles, with the centre in Rome', () => {
  const record = buildMeasurement('2027-06-12', 80);

  beforeEach(() => {
    Settings.defaultZone = 'America/Los_Angeles';
  });

  afterEach(() => {
    Settings.defaultZone = 'system';
  });

  it('charts 12 June on 12 June', async () => {
    await renderChart([record]);

    expect(getChartTexts()).toContain('12 Jun');
  });

  it('lists 12 June on 12 June', () => {
    renderComponent(
      <MeasurementListItem entry={{ record, syncStatus: 'synced' }} onPress={jest.fn()} />,
    );

    expect(screen.getByText(/12 Jun/)).toBeOnTheScreen();
  });
});
