import { fireEvent, screen } from '@testing-library/react-native';

import { renderComponent } from '@/tests/support/renderComponent';

import { SearchField } from './SearchField';

it('empties the query with the clear button', () => {
  const onChangeText = jest.fn();
  renderComponent(<SearchField placeholder="Name" value="ferri" onChangeText={onChangeText} />);

  fireEvent.press(screen.getByRole('button', { name: 'Clear search' }));

  expect(onChangeText).toHaveBeenCalledWith('');
});

it('has no clear button while the query is empty', () => {
  renderComponent(<SearchField placeholder="Name" value="" onChangeText={jest.fn()} />);

  expect(screen.queryByRole('button')).toBeNull();
});
