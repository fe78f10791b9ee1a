import { buildSet } from '@/tests/support/training/trainingData';

import { findPersonalBest } from './personalBest';

describe('findPersonalBest', () => {
  it('returns null without sessions', () => {
    expect(findPersonalBest([])).toBeNull();
  });

  it('selects the earliest session that reached the best set', () => {
    const sessions = [
      { entryId: 'third', sets: [buildSet(60, 8)] },
      { entryId: 'second', sets: [buildSet(55, 8), buildSet(60, 8)] },
      { entryId: 'first', sets: [buildSet(55, 8)] },
    ];
    expect(findPersonalBest(sessions)).toEqual({ set: buildSet(60, 8), session: sessions[1] });
  });
});
