import { screen, userEvent } from '@testing-library/react-native';

import { renderComponent } from '@/tests/support/renderComponent';

import { ActionButton } from './ActionButton';

async function pressButton(props) {
  const onPress = jest.fn();
  renderComponent(<ActionButton label="Book" onPress={onPress} {...props} />);
  await userEvent.press(screen.getByRole('button', { name: 'Book' }));
  return onPress;
}

it('ignores a press while loading', async () => {
  expect(await pressButton({ isLoading: true })).not.toHaveBeenCalled();
});

it('ignores a press while disabled', async () => {
  expect(await pressButton({ isDisabled: true })).not.toHaveBeenCalled();
});

it('handles a press in the muted variant', async () => {
  expect(await pressButton({ variant: 'muted' })).toHaveBeenCalledTimes(1);
});
