import { buildDraft } from '@/tests/support/training/draftData';

import { updateSet } from './draftEdits';
import { markAllSetsDone, parseDraft, parseSetTexts } from './draftParsing';

const TODAY = '2027-01-12';

function parseDoneDraft(items, overrides = {}) {
  return parseDraft({ ...markAllSetsDone(buildDraft(items)), ...overrides }, TODAY);
}

it.each(['93,5', '93.5', ' 93.5 '])('reads the load "%s" as 93.5 kg', (loadText) => {
  expect(parseSetTexts({ loadText, repsText: '8' })).toEqual({ loadKg: 93.5, reps: 8 });
});

it.each(['9 3', '1e2', '80kg5', '-5', '1001'])('rejects the load "%s"', (loadText) => {
  expect(parseSetTexts({ loadText, repsText: '8' })).toBeNull();
});

it.each(['', '0', '8.5', '1001'])('rejects the reps "%s"', (repsText) => {
  expect(parseSetTexts({ loadText: '60', repsText })).toBeNull();
});

it('saves 10 pull-ups with a blank load as 0 kg', () => {
  const { content } = parseDoneDraft([
    { exerciseId: 'pull-up', sets: 1, reps: '10', loadKg: null },
  ]);

  expect(content.sets).toEqual([{ exerciseId: 'pull-up', reps: 10, loadKg: 0 }]);
});

it('ignores an invalid set that is not done', () => {
  const path = { exerciseKey: 0, setKey: 0 };
  const draft = updateSet(buildDraft([{ reps: 'max' }]), path, { repsText: '9', isDone: true });

  expect(parseDraft(draft, TODAY).content.sets).toHaveLength(1);
});

it('reports the path of the first invalid done set', () => {
  const { issue } = parseDoneDraft([{}, { reps: '10/max' }]);

  expect(issue).toEqual({ code: 'invalidSet', path: { exerciseKey: 1, setKey: 1 } });
});

it('accepts 200 sets', () => {
  expect(parseDoneDraft([{ sets: 200 }]).content.sets).toHaveLength(200);
});

it.each([
  ['noSets', [], {}],
  ['tooManySets', [{ sets: 201 }], {}],
  ['dateInFuture', [{}], { date: '2027-01-13' }],
  ['noteTooLong', [{}], { note: 'a'.repeat(2001) }],
])('reports %s', (code, items, overrides) => {
  expect(parseDoneDraft(items, overrides)).toEqual({ issue: { code } });
});
