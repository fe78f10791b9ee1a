import { buildMetricSeries, compareMeasurements } from './metricSeries';

const RANGE_START = '2027-03-01';

function buildSeries(...rows) {
  const measurements = rows.map(([date, fatMassKg], updatedAt) => ({ date, fatMassKg, updatedAt }));
  return buildMetricSeries(measurements.sort(compareMeasurements), 'fatMassKg', RANGE_START);
}

describe('buildMetricSeries', () => {
  it('orders points by date, whatever the order of saving', () => {
    const { points } = buildSeries(['2027-03-09', 15], ['2027-03-02', 16]);

    expect(points.map(({ value }) => value)).toEqual([16, 15]);
  });

  it('starts on the first day of the range', () => {
    const { points } = buildSeries(['2027-02-28', 17], [RANGE_START, 16]);

    expect(points).toEqual([{ date: RANGE_START, value: 16 }]);
  });

  it('takes the last saved value of a day', () => {
    const { points } = buildSeries([RANGE_START, 17], [RANGE_START, 16], [RANGE_START, null]);

    expect(points).toEqual([{ date: RANGE_START, value: 16 }]);
  });

  it('computes the change within the range', () => {
    expect(buildSeries(['2027-01-01', 20], ['2027-03-02', 16], ['2027-03-09', 15]).change).toBe(-1);
  });

  it('has no change with one point', () => {
    expect(buildSeries(['2027-03-02', 16]).change).toBeNull();
  });

  it('finds the latest value before a blank one and outside the range', () => {
    expect(buildSeries(['2026-01-01', 18], ['2027-03-02', null]).latestValue).toBe(18);
  });
});
