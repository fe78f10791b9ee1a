import { getInitials } from './getInitials';

it.each([
  ['Giulia Rinaldi', 'GR'],
  ['Maria Chiara De Santis', 'MS'],
  ['Amara', 'A'],
  ['  élodie   ferri ', 'ÉF'],
  ['𠮷田 花子', '𠮷花'],
  ['', ''],
])('abbreviates "%s" to "%s"', (name, expectedInitials) => {
  expect(getInitials(name)).toBe(expectedInitials);
});
