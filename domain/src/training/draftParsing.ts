import type { RecordContent } from '../common/editableRecord';
import { type CalendarDate, longTextSchema } from '../common/fields';
import { createIntegerInputSchema, createOptionalDecimalInputSchema } from '../common/numberInput';
import { type DiaryEntry, type DiarySet, diarySetSchema, MAX_SET_COUNT } from './diaryEntry';
import type { DiaryDraft, DraftExercise, SetPath, SetTexts } from './draft';

export const repsInputSchema = createIntegerInputSchema(diarySetSchema.shape.reps);
export const loadInputSchema = createOptionalDecimalInputSchema(diarySetSchema.shape.loadKg);

/** Returns null if either text is invalid. A blank load is body weight, which is 0 kg. */
export function parseSetTexts({
  repsText,
  loadText,
}: SetTexts): Omit<DiarySet, 'exerciseId'> | null {
  const reps = repsInputSchema.safeParse(repsText);
  const load = loadInputSchema.safeParse(loadText);
  return reps.success && load.success ? { reps: reps.data, loadKg: load.data ?? 0 } : null;
}

/** Returns the sets of `exercise` that are done and valid. */
export function parseDoneSets({ exerciseId, sets }: DraftExercise): DiarySet[] {
  return sets.flatMap((set) => {
    const values = set.isDone && parseSetTexts(set);
    return values ? [{ exerciseId, ...values }] : [];
  });
}

export function markAllSetsDone(draft: DiaryDraft): DiaryDraft {
  const exercises = draft.exercises.map((exercise) => ({
    ...exercise,
    sets: exercise.sets.map((set) => ({ ...set, isDone: true })),
  }));
  return { ...draft, exercises };
}

export type DraftIssue =
  | { code: 'noSets' | 'tooManySets' | 'dateInFuture' | 'noteTooLong' }
  | { code: 'invalidSet'; path: SetPath };

function findInvalidDoneSet(draft: DiaryDraft): SetPath | null {
  for (const { key, sets } of draft.exercises) {
    const invalidSet = sets.find((set) => set.isDone && !parseSetTexts(set));
    if (invalidSet) return { exerciseKey: key, setKey: invalidSet.key };
  }
  return null;
}

/** Returns the entry made of the done sets of `draft`, or the first issue that prevents saving it. */
export function parseDraft(
  draft: DiaryDraft,
  today: CalendarDate,
): { content: RecordContent<DiaryEntry> } | { issue: DraftIssue } {
  const path = findInvalidDoneSet(draft);
  if (path) return { issue: { code: 'invalidSet', path } };

  const sets = draft.exercises.flatMap(parseDoneSets);
  if (sets.length === 0) return { issue: { code: 'noSets' } };
  if (sets.length > MAX_SET_COUNT) return { issue: { code: 'tooManySets' } };

  const { date, createdAt, programmeDay } = draft;
  if (date > today) return { issue: { code: 'dateInFuture' } };

  const note = longTextSchema.safeParse(draft.note);
  if (!note.success) return { issue: { code: 'noteTooLong' } };

  return { content: { date, createdAt, programmeDay, note: note.data, sets } };
}
