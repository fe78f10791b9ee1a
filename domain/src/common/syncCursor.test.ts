import { getOverlapCursor } from './syncCursor';

const LAST_POSITION = { syncedAt: { seconds: 1_000, nanoseconds: 500 }, id: 'a' };

it('starts 60 s before a document that is later than the known server time', () => {
  expect(getOverlapCursor(LAST_POSITION, 900_000)).toEqual({
    syncedAt: { seconds: 940, nanoseconds: 0 },
    id: null,
  });
});

it('moves past documents that were written long before the server time', () => {
  expect(getOverlapCursor(LAST_POSITION, 5_000_000).syncedAt.seconds).toBe(4_940);
});

it('starts 60 s before the server time when there are no documents', () => {
  expect(getOverlapCursor(null, 5_000_000).syncedAt.seconds).toBe(4_940);
});
