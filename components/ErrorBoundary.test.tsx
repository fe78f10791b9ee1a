import { fireEvent, screen } from '@testing-library/react-native';

import { renderComponent } from '@/tests/support/renderComponent';

import { AppText } from './AppText';
import { ErrorBoundary } from './ErrorBoundary';

function renderFailingChild() {
  jest.spyOn(console, 'error').mockImplementation();
  const Child = jest.fn(() => {
    throw new Error('render failed');
  });
  renderComponent(
    <ErrorBoundary>
      <Child />
    </ErrorBoundary>,
  );
  return Child;
}

it('shows a message when a child throws', () => {
  renderFailingChild();

  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
});

it('renders its children again on retry', () => {
  renderFailingChild().mockImplementation(() => <AppText>Badge</AppText>);

  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(screen.getByText('Badge')).toBeOnTheScreen();
});
