import { getReaderHealth, STALE_POLL_AGE_MS } from './readerHealth';

const NOW = Date.UTC(2027, 0, 12, 9);

function getState(lastPolledAt, readerId = 'door') {
  const tokenStatus = { readerId: 'door', issuedBy: 'staff', issuedAt: 0, lastPolledAt };
  return getReaderHealth(readerId, [tokenStatus], NOW).state;
}

describe('getReaderHealth', () => {
  it('is noToken when only another reader has a token', () => {
    expect(getState(NOW, 'pool')).toBe('noToken');
  });

  it('is neverPolled until the token is used', () => {
    expect(getState(null)).toBe('neverPolled');
  });

  it('is current at exactly the maximum poll age', () => {
    expect(getState(NOW - STALE_POLL_AGE_MS)).toBe('current');
  });

  it('is stale beyond the maximum poll age', () => {
    expect(getState(NOW - STALE_POLL_AGE_MS - 1)).toBe('stale');
  });
});
