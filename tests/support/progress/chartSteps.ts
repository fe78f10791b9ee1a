import { act, fireEvent, screen } from '@testing-library/react-native';
import { Circle, Text } from 'react-native-svg';

/** The chart library updates its labels and tooltip one frame after a render. */
export async function waitForChartFrame() {
  await act(() => new Promise((resolve) => requestAnimationFrame(resolve)));
}

/** Jest has no layout engine, and a chart draws nothing until it has a width. */
export async function layOutChart() {
  const frames = await screen.findAllByTestId('chart-frame');
  fireEvent(frames.at(-1), 'layout', { nativeEvent: { layout: { width: 340 } } });
  await waitForChartFrame();
}

/** Returns the SVG attributes (`cx`, `cy`, `r`) of each drawn point. */
export function getChartDots() {
  return screen.UNSAFE_queryAllByType(Circle).map(({ props }) => props);
}

/** Returns the text of the axis labels and the tooltip. */
export function getChartTexts() {
  return screen.UNSAFE_queryAllByType(Text).map(({ props }) => props.children);
}

export async function tapChart(locationX, locationY) {
  const [plot] = screen
    .getAllByTestId('chart-frame')
    .at(-1)
    .findAll(({ type, props }) => type === 'View' && props.onResponderGrant);
  const event = { nativeEvent: { locationX, locationY }, preventDefault: jest.fn() };
  act(() => {
    plot.props.onResponderGrant(event);
    plot.props.onResponderRelease(event);
  });
  await waitForChartFrame();
}
