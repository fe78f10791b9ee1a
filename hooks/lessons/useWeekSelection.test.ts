import { act, renderHook } from '@testing-library/react-native';

import { useToday } from '../useToday';
import { useWeekSelection } from './useWeekSelection';

jest.mock('../useToday');

let result;
let rerender;

beforeEach(() => {
  jest.mocked(useToday).mockReturnValue('2027-01-17');
  ({ result, rerender } = renderHook(useWeekSelection));
});

function setToday(date) {
  jest.mocked(useToday).mockReturnValue(date);
  rerender();
}

it('opens on today', () => {
  expect(result.current).toMatchObject({ selectedDate: '2027-01-17', weekStart: '2027-01-11' });
});

it('follows midnight into the next week', () => {
  setToday('2027-01-18');
  expect(result.current).toMatchObject({ selectedDate: '2027-01-18', weekStart: '2027-01-18' });
});

it.each(['2027-01-12', '2027-01-21'])('keeps the selected day %s at midnight', (date) => {
  act(() => result.current.selectDate(date));
  setToday('2027-01-18');
  expect(result.current.selectedDate).toBe(date);
});

it('advances a selected future day that passed while the app was suspended', () => {
  act(() => result.current.selectDate('2027-01-19'));
  setToday('2027-01-22');
  expect(result.current.selectedDate).toBe('2027-01-22');
});

it('selects Monday in another week', () => {
  act(() => result.current.shiftWeek(1));
  expect(result.current.selectedDate).toBe('2027-01-18');
});

it('selects today on return to the current week', () => {
  act(() => result.current.shiftWeek(1));
  act(() => result.current.shiftWeek(-1));
  expect(result.current.selectedDate).toBe('2027-01-17');
});

it('selects the route date again on a repeated navigation', () => {
  rerender({ date: '2027-02-03' });
  act(() => result.current.shiftWeek(1));
  rerender({ date: '2027-02-03' });
  expect(result.current.selectedDate).toBe('2027-02-03');
});
