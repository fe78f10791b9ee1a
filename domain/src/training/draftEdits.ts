import type { EpochMs } from '../common/fields';
import {
  type DiaryDraft,
  type DraftSet,
  findDraftExercise,
  type SetPath,
  type SetTexts,
} from './draft';
import { DEFAULT_REST_SEC, startRestTimer } from './restTimer';

const BLANK_TEXTS: SetTexts = { loadText: '', repsText: '' };

function getNextKey(items: { key: number }[]): number {
  return Math.max(-1, ...items.map(({ key }) => key)) + 1;
}

/** Keeps the identity of every unchanged exercise and set, so that their rows do not render again. */
function replaceSets(
  draft: DiaryDraft,
  exerciseKey: number,
  getNextSets: (sets: DraftSet[]) => DraftSet[],
): DiaryDraft {
  const exercises = draft.exercises.map((exercise) =>
    exercise.key === exerciseKey ? { ...exercise, sets: getNextSets(exercise.sets) } : exercise,
  );
  return { ...draft, exercises };
}

export function updateSet(
  draft: DiaryDraft,
  { exerciseKey, setKey }: SetPath,
  changes: Partial<Omit<DraftSet, 'key'>>,
): DiaryDraft {
  return replaceSets(draft, exerciseKey, (sets) =>
    sets.map((set) => (set.key === setKey ? { ...set, ...changes } : set)),
  );
}

/** Appends a set with the values of the exercise's last one. */
export function addSet(draft: DiaryDraft, exerciseKey: number): DiaryDraft {
  return replaceSets(draft, exerciseKey, (sets) => [
    ...sets,
    { ...(sets.at(-1) ?? BLANK_TEXTS), key: getNextKey(sets), isDone: false },
  ]);
}

export function removeSet(draft: DiaryDraft, { exerciseKey, setKey }: SetPath): DiaryDraft {
  return replaceSets(draft, exerciseKey, (sets) => sets.filter(({ key }) => key !== setKey));
}

/** Appends an exercise with one set for each of `prefills`, or with one blank set. */
export function addExercise(
  draft: DiaryDraft,
  exerciseId: string,
  prefills: SetTexts[],
): DiaryDraft {
  const setTexts = prefills.length > 0 ? prefills : [BLANK_TEXTS];
  const sets = setTexts.map((texts, key) => ({ key, ...texts, isDone: false }));
  const exercise = { key: getNextKey(draft.exercises), exerciseId, programmeItem: null, sets };
  return { ...draft, exercises: [...draft.exercises, exercise] };
}

export function removeExercise(draft: DiaryDraft, exerciseKey: number): DiaryDraft {
  return { ...draft, exercises: draft.exercises.filter(({ key }) => key !== exerciseKey) };
}

export function startRest(draft: DiaryDraft, exerciseKey: number, now: EpochMs): DiaryDraft {
  const restSec = findDraftExercise(draft, exerciseKey)?.programmeItem?.restSec ?? DEFAULT_REST_SEC;
  return { ...draft, restTimer: startRestTimer(restSec, now) };
}
