import { getSignalLevel, orderSignals } from './readerSignal';

function createSignals(rssiById) {
  return Object.entries(rssiById).map(([peripheralId, rssi]) => ({
    peripheralId,
    bleName: peripheralId,
    rssi,
    seenAt: 0,
  }));
}

function getOrderedIds(rssiById, previousRssiById) {
  const signals = orderSignals(createSignals(rssiById), createSignals(previousRssiById));
  return signals.map((signal) => signal.peripheralId);
}

describe('getSignalLevel', () => {
  it.each([
    [-91, 0],
    [-90, 1],
    [-81, 2],
    [-70, 3],
    [-58, 4],
  ])('maps %i dBm to level %i', (rssi, expectedLevel) => {
    expect(getSignalLevel(rssi)).toBe(expectedLevel);
  });
});

describe('orderSignals', () => {
  it('keeps the previous order whatever the RSSI', () => {
    expect(getOrderedIds({ b: -50, a: -80 }, { a: -60, b: -70 })).toEqual(['a', 'b']);
  });

  it('appends new signals, strongest first', () => {
    expect(getOrderedIds({ c: -60, b: -40, a: -80 }, { a: -80 })).toEqual(['a', 'b', 'c']);
  });
});
