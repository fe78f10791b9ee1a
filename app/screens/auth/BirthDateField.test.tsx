import { fireEvent, screen } from '@testing-library/react-native';
import { Keyboard, TextInput } from 'react-native';

import { renderComponent } from '@/tests/support/renderComponent';

import { BirthDateField } from './BirthDateField';

const focusSpy = jest.spyOn(TextInput.prototype, 'focus');

function getFocusedLabels() {
  return focusSpy.mock.contexts.map((input) => input.props['aria-label']);
}

beforeEach(() => {
  focusSpy.mockClear();
  renderComponent(<BirthDateField value={{ day: '', month: '', year: '' }} onChange={jest.fn()} />);
});

describe('BirthDateField', () => {
  it.each([
    ['Day of birth', '14', 'Month of birth'],
    ['Month of birth', '3', 'Year of birth'],
  ])('moves the focus from %s after %j to %s', (label, text, expectedLabel) => {
    fireEvent.changeText(screen.getByLabelText(label), text);

    expect(getFocusedLabels()).toEqual([expectedLabel]);
  });

  it('keeps the focus while another digit can follow', () => {
    fireEvent.changeText(screen.getByLabelText('Day of birth'), '1');

    expect(getFocusedLabels()).toEqual([]);
  });

  it('moves the focus back on Backspace in an empty field', () => {
    fireEvent(screen.getByLabelText('Month of birth'), 'keyPress', {
      nativeEvent: { key: 'Backspace' },
    });

    expect(getFocusedLabels()).toEqual(['Day of birth']);
  });

  it('dismisses the keyboard after a four-digit year', () => {
    const dismissSpy = jest.spyOn(Keyboard, 'dismiss');

    fireEvent.changeText(screen.getByLabelText('Year of birth'), '1994');

    expect(dismissSpy).toHaveBeenCalledTimes(1);
  });
});
