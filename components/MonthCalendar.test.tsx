import { fireEvent, screen } from '@testing-library/react-native';

import { renderComponent } from '@/tests/support/renderComponent';

import { MonthCalendar } from './MonthCalendar';

function renderCalendar(props = {}, languageTag = 'en-GB') {
  const handlers = { onMonthChange: jest.fn(), onSelectDate: jest.fn() };
  renderComponent(
    <MonthCalendar month="2025-01" today="2025-01-14" {...handlers} {...props} />,
    languageTag,
  );
  return handlers;
}

function getButton(name) {
  return screen.getByRole('button', { name });
}

it('reports the pressed date', () => {
  const { onSelectDate } = renderCalendar();

  fireEvent.press(getButton(/31 January 2025/));

  expect(onSelectDate).toHaveBeenCalledWith('2025-01-31');
});

it('moves to the previous month across a year boundary', () => {
  const { onMonthChange } = renderCalendar();

  fireEvent.press(getButton('Previous month'));

  expect(onMonthChange).toHaveBeenCalledWith('2024-12');
});

it("takes today from its props, not from the phone's clock", () => {
  renderCalendar();

  expect(getButton(/Today/)).toHaveTextContent('14');
});

it('describes a marked date to screen readers', () => {
  renderCalendar({ markedDates: ['2025-01-09'], markedLabel: 'Visited' });

  expect(getButton(/Visited/)).toHaveTextContent('9');
});

it('disables only the dates after maxDate', () => {
  renderCalendar({ maxDate: '2025-01-14' });

  expect(getButton(/14 January/)).toBeEnabled();
  expect(getButton(/15 January/)).toBeDisabled();
});

it('does not move to a month after maxDate', () => {
  renderCalendar({ maxDate: '2025-01-31' });

  expect(getButton('Next month')).toBeDisabled();
});

it("names the month in the app's language", () => {
  renderCalendar({}, 'it-IT');

  expect(screen.getByRole('heading')).toHaveTextContent('gennaio 2025');
});
