import { screen, userEvent } from '@testing-library/react-native';

import { layOutChart } from '@/tests/support/progress/chartSteps';
import { renderComponent } from '@/tests/support/renderComponent';

import { WeeklyTile } from './WeeklyTile';

jest.mock('@/hooks/useSession', () => ({
  useSession: () => ({ centre: { timezone: 'Europe/Rome' } }),
}));
jest.mock('@/hooks/useToday', () => ({ useToday: () => '2027-06-20' }));

const POINTS = [
  { date: '2027-05-31', value: 1500 },
  { date: '2027-06-07', value: 0 },
  { date: '2027-06-14', value: 3000 },
];

function renderTile(hasFullHistory = true) {
  const series = { metric: 'volume', points: POINTS, source: { hasFullHistory, isLoading: false } };
  renderComponent(<WeeklyTile series={series} monthCount={3} onRangeChange={jest.fn()} />);
}

async function openChart() {
  renderTile();
  await userEvent.press(screen.getByRole('button', { name: /Weekly volume/ }));
  await layOutChart();
}

describe('WeeklyTile', () => {
  it('shows the current week', () => {
    renderTile();

    expect(screen.getByText('3,000 kg')).toBeOnTheScreen();
  });

  it('shows no total from an incomplete history', () => {
    renderTile(false);

    expect(screen.getByRole('button')).toHaveTextContent('Weekly volume–Not loaded');
  });

  it('draws a bar for every week, empty ones included', async () => {
    await openChart();

    expect(screen.getAllByTestId('period-bar')).toHaveLength(3);
  });

  it('draws bars in proportion to their values', async () => {
    await openChart();

    const heights = screen.getAllByTestId('period-bar').map(({ props }) => props.height);

    expect(heights[2] / heights[0]).toBeCloseTo(2);
  });

  it('reads an empty week as zero', async () => {
    await openChart();

    await userEvent.press(screen.getByRole('button', { name: 'Previous week' }));

    expect(screen.getByText('0 kg')).toBeOnTheScreen();
  });

  it('counts empty weeks in the average', async () => {
    await openChart();

    expect(screen.getByLabelText(/^An average of 1,500 kg a week over 3 weeks/)).toBeOnTheScreen();
  });
});
