import { buildDraft } from '@/tests/support/training/draftData';

import { listDraftSets } from './draft';
import { addExercise, addSet, removeSet, startRest, updateSet } from './draftEdits';

const FIRST_SET = { exerciseKey: 0, setKey: 0 };

it('copies the values of the last set into an added set that is not done', () => {
  const draft = updateSet(buildDraft([{ sets: 1 }]), FIRST_SET, { loadText: '70', isDone: true });

  expect(listDraftSets(addSet(draft, 0))[1]).toMatchObject({ loadText: '70', isDone: false });
});

it('keeps set keys unique after a removal', () => {
  const draft = addSet(removeSet(buildDraft([{ sets: 2 }]), FIRST_SET), 0);

  expect(listDraftSets(draft).map(({ key }) => key)).toEqual([1, 2]);
});

it('changes only one occurrence of a repeated exercise', () => {
  const draft = updateSet(buildDraft([{ sets: 1 }, { sets: 1 }]), FIRST_SET, { isDone: true });

  expect(listDraftSets(draft).map(({ isDone }) => isDone)).toEqual([true, false]);
});

it('gives an exercise without prefills one blank set', () => {
  const draft = addExercise(buildDraft([]), 'row', []);

  expect(listDraftSets(draft)).toMatchObject([{ loadText: '', repsText: '' }]);
});

it('rests for the planned duration', () => {
  expect(startRest(buildDraft([{ restSec: 45 }]), 0, 0).restTimer.durationSec).toBe(45);
});

it('rests for 90 s after an unplanned exercise', () => {
  const draft = addExercise(buildDraft([]), 'row', []);

  expect(startRest(draft, 0, 0).restTimer.durationSec).toBe(90);
});
