import { fireEvent, screen } from '@testing-library/react-native';

import { renderComponent } from '@/tests/support/renderComponent';

import { TimeField } from './TimeField';

jest.useFakeTimers();

function renderField(value) {
  const onChange = jest.fn();
  renderComponent(<TimeField label="Start" value={value} onChange={onChange} />);
  return onChange;
}

it.each([
  ['Start, hour', '07', '07:30'],
  ['Start, minutes', '05', '18:05'],
])('changes only the part named %j', (label, option, expected) => {
  const onChange = renderField('18:30');

  fireEvent.press(screen.getByLabelText(label));
  fireEvent(screen.getByTestId('select-wheel'), 'valueChange', option);
  fireEvent.press(screen.getByText('Done'));

  expect(onChange).toHaveBeenCalledWith(expected);
});

it('shows a minute that is not a multiple of the step', () => {
  renderField('18:32');

  expect(screen.getByLabelText('Start, minutes')).toHaveAccessibilityValue({ text: '32' });
});
