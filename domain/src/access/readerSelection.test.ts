import { selectNearestReader } from './readerSelection';

const NOW = Date.parse('2027-01-10T10:00:00Z');
const READERS = ['door', 'turnstile', 'clock'].map((kind) => ({
  id: kind,
  centreId: 'centre-1',
  bleName: kind,
  label: kind,
  kind,
}));

function createSignal(bleName, rssi, ageMs = 0) {
  return { peripheralId: `peripheral-${bleName}`, bleName, rssi, seenAt: NOW - ageMs };
}

function selectReaderId(signals, criteria) {
  return selectNearestReader(signals, READERS, NOW, criteria)?.reader.id ?? null;
}

it('selects the reader with the highest RSSI', () => {
  expect(selectReaderId([createSignal('turnstile', -80), createSignal('door', -60)])).toBe('door');
});

it('accepts a reader at exactly -90 dBm', () => {
  expect(selectReaderId([createSignal('door', -90)])).toBe('door');
});

it('ignores a reader with RSSI below -90 dBm', () => {
  expect(selectReaderId([createSignal('door', -91)])).toBeNull();
});

it('accepts a reader seen exactly 5 s ago', () => {
  expect(selectReaderId([createSignal('door', -60, 5000)])).toBe('door');
});

it('ignores a reader seen more than 5 s ago', () => {
  expect(selectReaderId([createSignal('door', -60, 5001)])).toBeNull();
});

it('ignores a stronger reader that is not registered at the centre', () => {
  expect(selectReaderId([createSignal('other', -40), createSignal('door', -80)])).toBe('door');
});

it('selects a reader of preferredKind over a nearer one', () => {
  const signals = [createSignal('door', -50), createSignal('clock', -85)];
  expect(selectReaderId(signals, { preferredKind: 'clock' })).toBe('clock');
});

it('selects the nearest reader when none of preferredKind is in range', () => {
  const signals = [createSignal('door', -50), createSignal('clock', -95)];
  expect(selectReaderId(signals, { preferredKind: 'clock' })).toBe('door');
});

it('selects the reader with peripheralId over a nearer one', () => {
  const signals = [createSignal('door', -50), createSignal('clock', -85)];
  expect(selectReaderId(signals, { peripheralId: 'peripheral-clock' })).toBe('clock');
});

it('selects no other reader when peripheralId is out of range', () => {
  const signals = [createSignal('door', -50), createSignal('clock', -95)];
  expect(selectReaderId(signals, { peripheralId: 'peripheral-clock' })).toBeNull();
});
