import { renderHook } from '@testing-library/react-native';

import { useRecentPresences } from './useRecentPresences';
import { useRecords } from './useRecords';

jest.mock('./useRecords', () => ({ useRecords: jest.fn() }));
jest.mock('../useSession', () => ({ useSession: () => ({ centre: { timezone: 'Europe/Rome' } }) }));
jest.useFakeTimers({ now: Date.parse('2026-03-10T12:00:00+01:00') });

function createEntry(isoTime, syncStatus = 'synced') {
  return { record: { at: Date.parse(isoTime), result: 'granted' }, syncStatus };
}

function getRecentEntries(records) {
  jest.mocked(useRecords).mockReturnValue(records);
  return renderHook(() => useRecentPresences()).result.current.entries;
}

it('includes an old presence once the history is complete', () => {
  const entries = [createEntry('2024-01-05T09:00:00+01:00')];

  expect(getRecentEntries({ entries, hasFullHistory: true })).toEqual(entries);
});

describe('during the first download', () => {
  it('omits a downloaded presence from before today', () => {
    const entries = [createEntry('2026-03-09T23:59:00+01:00')];

    expect(getRecentEntries({ entries, hasFullHistory: false })).toEqual([]);
  });

  it("includes a presence from today in the centre's timezone", () => {
    const entries = [createEntry('2026-03-10T00:01:00+01:00')];

    expect(getRecentEntries({ entries, hasFullHistory: false })).toEqual(entries);
  });

  it('includes a pending presence from before today', () => {
    const entries = [createEntry('2026-03-08T09:00:00+01:00', 'pending')];

    expect(getRecentEntries({ entries, hasFullHistory: false })).toEqual(entries);
  });
});
