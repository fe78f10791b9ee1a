import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { renderComponent } from '@/tests/support/renderComponent';

import { SelectField } from './SelectField';

const OPTIONS = [
  { value: 'aurora', label: 'Aurora Wellness' },
  { value: 'borgo', label: 'Borgo Sport' },
];

// Jest resolves iOS modules, among which the library's Android picker is not implemented.
jest.mock('@react-native-picker/picker', () => {
  const { View } = jest.requireActual('react-native');
  return { Picker: Object.assign((props) => <View {...props} />, { Item: View }) };
});
jest.useFakeTimers();

function renderField(value = '') {
  const onChange = jest.fn();
  renderComponent(
    <SelectField
      label="Centre"
      placeholder="Choose"
      options={OPTIONS}
      value={value}
      onChange={onChange}
    />,
  );
  return onChange;
}

function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
}

describe('on iOS', () => {
  it('gives screen readers the selected option', () => {
    renderField('borgo');

    expect(screen.getByLabelText('Centre')).toHaveAccessibilityValue({ text: 'Borgo Sport' });
  });

  it('commits the option on the wheel with Done', () => {
    const onChange = renderField();

    pressButton('Centre');
    fireEvent(screen.getByTestId('select-wheel'), 'valueChange', 'borgo');
    pressButton('Done');

    expect(onChange.mock.calls).toEqual([['borgo']]);
  });

  it('commits the first option if the wheel was not moved', () => {
    const onChange = renderField();

    pressButton('Centre');
    pressButton('Done');

    expect(onChange).toHaveBeenCalledWith('aurora');
  });

  it('keeps its value if the sheet is dismissed', () => {
    const onChange = renderField('aurora');

    pressButton('Centre');
    fireEvent(screen.getByTestId('select-wheel'), 'valueChange', 'borgo');
    pressButton('Close');

    expect(onChange).not.toHaveBeenCalled();
  });
});

describe('on Android', () => {
  let platformProperty;

  beforeEach(() => {
    platformProperty = jest.replaceProperty(Platform, 'OS', 'android');
  });

  afterEach(() => platformProperty.restore());

  it('commits an option as soon as it is chosen', () => {
    const onChange = renderField();

    fireEvent(screen.getByLabelText('Centre'), 'valueChange', 'borgo');

    expect(onChange).toHaveBeenCalledWith('borgo');
  });

  it('does not commit the placeholder item', () => {
    const onChange = renderField('aurora');

    fireEvent(screen.getByLabelText('Centre'), 'valueChange', '');

    expect(onChange).not.toHaveBeenCalled();
  });
});
