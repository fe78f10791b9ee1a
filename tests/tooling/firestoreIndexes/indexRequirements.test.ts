import { matchesIndex, needsCompositeIndex } from './indexRequirements';

const LESSONS = { type: 'collection', name: 'lessons' };
const ROOM_FILTER = { type: 'where', field: 'room', operator: '==' };
const STATE_FILTER = { type: 'where', field: 'state', operator: 'in' };
const START_FILTER = { type: 'where', field: 'startAt', operator: '>=' };
const ROOM_START_INDEX = {
  collectionGroup: 'lessons',
  queryScope: 'COLLECTION',
  fields: [
    { fieldPath: 'room', order: 'ASCENDING' },
    { fieldPath: 'startAt', order: 'ASCENDING' },
  ],
};

it('needs no composite index for equality filters alone', () => {
  expect(needsCompositeIndex([LESSONS, ROOM_FILTER, STATE_FILTER])).toBe(false);
});

it('needs a composite index for an equality filter with a range filter', () => {
  expect(needsCompositeIndex([LESSONS, ROOM_FILTER, START_FILTER])).toBe(true);
});

it('matches an index of the equality field followed by the range field', () => {
  expect(matchesIndex([LESSONS, START_FILTER, ROOM_FILTER], ROOM_START_INDEX)).toBe(true);
});

it('rejects an index that lacks an equality field', () => {
  const clauses = [LESSONS, ROOM_FILTER, STATE_FILTER, START_FILTER];

  expect(matchesIndex(clauses, ROOM_START_INDEX)).toBe(false);
});

it('rejects an index of the opposite direction', () => {
  const clauses = [LESSONS, ROOM_FILTER, { type: 'orderBy', field: 'startAt', direction: 'desc' }];

  expect(matchesIndex(clauses, ROOM_START_INDEX)).toBe(false);
});
