import { fireEvent, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';

import { renderComponent } from '@/tests/support/renderComponent';

import { BottomSheet } from './BottomSheet';
import { DateField } from './DateField';

jest.useFakeTimers();

function createField(onChange = jest.fn()) {
  return (
    <DateField
      label="Date"
      value="2025-06-12"
      today="2025-01-14"
      minDate="2025-06-10"
      maxDate="2025-06-20"
      onChange={onChange}
    />
  );
}

function selectDate(name) {
  fireEvent.press(screen.getByRole('button', { name: 'Date' }));
  fireEvent.press(screen.getByLabelText(name));
}

it("shows the date in the user's language", () => {
  renderComponent(createField(), 'it-IT');

  expect(screen.getByLabelText('Date')).toHaveAccessibilityValue({
    text: 'giovedì 12 giugno 2025',
  });
});

it.each([10, 20])('reports day %d, which is on a limit', (day) => {
  const onChange = jest.fn();
  renderComponent(createField(onChange));

  selectDate(new RegExp(` ${day} June`));

  expect(onChange).toHaveBeenCalledWith(`2025-06-${day}`);
});

it.each([9, 21])('ignores day %d, which is outside the limits', (day) => {
  const onChange = jest.fn();
  renderComponent(createField(onChange));

  selectDate(new RegExp(` ${day} June`));

  expect(onChange).not.toHaveBeenCalled();
});

it('collapses the calendar after a selection', () => {
  renderComponent(createField());

  selectDate(/15 June/);

  expect(screen.getByLabelText('Date')).toBeCollapsed();
});

it('opens no second modal inside a BottomSheet', () => {
  renderComponent(
    <BottomSheet isVisible title="Measurement" onClose={jest.fn()}>
      {createField()}
    </BottomSheet>,
  );

  fireEvent.press(screen.getByRole('button', { name: 'Date' }));

  expect(screen.getByLabelText(/15 June/)).toBeOnTheScreen();
  expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(1);
});
