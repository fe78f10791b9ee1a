import { buildDraft, DRAFT_OPTIONS } from '@/tests/support/training/draftData';
import {
  buildDiaryContent,
  buildDiaryEntry,
  buildSet,
} from '@/tests/support/training/trainingData';

import { listDraftSets } from './draft';
import { createEmptyDraft, createEntryDraft, formatSetTexts } from './draftCreation';
import { parseDraft } from './draftParsing';

it('prefills every planned set as not done', () => {
  const draft = buildDraft([{ sets: 2, reps: '12/10', loadKg: 62.5 }]);

  expect(listDraftSets(draft)).toMatchObject([
    { loadText: '62.5', repsText: '12', isDone: false },
    { loadText: '62.5', repsText: '10', isDone: false },
  ]);
});

it.each([
  [62.5, 'it-IT', '62,5'],
  [1000, 'en-GB', '1000'],
  [null, 'en-GB', ''],
])('formats loadKg %p in %s as "%s"', (loadKg, locale, expectedText) => {
  expect(formatSetTexts({ reps: 8, loadKg }, locale).loadText).toBe(expectedText);
});

it("takes the date from the centre's timezone", () => {
  const now = Date.parse('2027-06-11T16:30:00-07:00');

  expect(createEmptyDraft({ ...DRAFT_OPTIONS, now }).date).toBe('2027-06-12');
});

it('preserves an entry with alternating exercises through an unchanged edit', () => {
  const sets = [buildSet(62.5, 8), buildSet(60, 8), buildSet(0, 10, 'pull-up'), buildSet(50, 12)];
  const content = buildDiaryContent({ sets, note: 'Superset' });

  const draft = createEntryDraft(buildDiaryEntry(content), 'it-IT');

  expect(parseDraft(draft, content.date)).toEqual({ content });
});
