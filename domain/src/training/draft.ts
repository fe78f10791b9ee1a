import { z } from 'zod';

import { documentIdSchema } from '../common/fields';
import { diaryEntrySchema } from './diaryEntry';
import { programmeItemSchema } from './programme';
import { restTimerSchema } from './restTimer';

/** Keeps the numbers as typed, so that unfinished or invalid input is stored too. */
const draftSetSchema = z.object({
  /** Unique within its exercise. */
  key: z.int(),
  loadText: z.string(),
  repsText: z.string(),
  isDone: z.boolean(),
});
export type DraftSet = z.infer<typeof draftSetSchema>;
export type SetTexts = Pick<DraftSet, 'loadText' | 'repsText'>;

const draftExerciseSchema = z.object({
  /** Unique within the draft, which can hold one `exerciseId` several times. */
  key: z.int(),
  exerciseId: documentIdSchema,
  programmeItem: programmeItemSchema.nullable(),
  sets: z.array(draftSetSchema),
});
export type DraftExercise = z.infer<typeof draftExerciseSchema>;

/** A diary entry that is being logged or edited. */
export const diaryDraftSchema = diaryEntrySchema
  .pick({ date: true, createdAt: true, programmeDay: true })
  .extend({
    /** Chosen at the start, so that every save of this draft writes the same entry. */
    entryId: documentIdSchema,
    note: z.string(),
    exercises: z.array(draftExerciseSchema),
    restTimer: restTimerSchema.nullable(),
  });
export type DiaryDraft = z.infer<typeof diaryDraftSchema>;

/** `log` is the workout in progress. `edit` changes an entry that is already in the diary. */
export type DraftMode = 'log' | 'edit';

export interface SetPath {
  exerciseKey: number;
  setKey: number;
}

export function findDraftExercise(
  draft: DiaryDraft,
  exerciseKey: number,
): DraftExercise | undefined {
  return draft.exercises.find(({ key }) => key === exerciseKey);
}

export function findDraftSet(
  draft: DiaryDraft,
  { exerciseKey, setKey }: SetPath,
): DraftSet | undefined {
  return findDraftExercise(draft, exerciseKey)?.sets.find(({ key }) => key === setKey);
}

export function listDraftSets(draft: DiaryDraft): DraftSet[] {
  return draft.exercises.flatMap(({ sets }) => sets);
}

export interface SetCounts {
  doneSetCount: number;
  setCount: number;
}

export function countDraftSets(draft: DiaryDraft): SetCounts {
  const sets = listDraftSets(draft);
  return { doneSetCount: sets.filter(({ isDone }) => isDone).length, setCount: sets.length };
}
