import type { CalendarDate } from '../common/fields';
import type { DiaryEntry, DiarySet } from './diaryEntry';
import { compareDiaryEntries } from './diaryOrder';

export type SetValues = Pick<DiarySet, 'reps' | 'loadKg'>;

/** The sets of one exercise in one diary entry. */
export interface ExerciseSession {
  entryId: string;
  date: CalendarDate;
  sets: DiarySet[];
}

/** Returns the sessions that include `exerciseId`, newest first. `entries` may be in any order. */
export function listExerciseSessions(entries: DiaryEntry[], exerciseId: string): ExerciseSession[] {
  return [...entries]
    .sort(compareDiaryEntries)
    .map(({ id, date, sets }) => ({
      entryId: id,
      date,
      sets: sets.filter((set) => set.exerciseId === exerciseId),
    }))
    .filter(({ sets }) => sets.length > 0);
}

/** Returns the sets of the latest session of `exerciseId`, or an empty array. */
export function getLastSets(entries: DiaryEntry[], exerciseId: string): DiarySet[] {
  return listExerciseSessions(entries, exerciseId)[0]?.sets ?? [];
}

/** The higher `loadKg` is better. At equal load, which includes body weight, the higher `reps`. */
function isBetterSet(set: SetValues, otherSet: SetValues): boolean {
  return set.loadKg === otherSet.loadKg ? set.reps > otherSet.reps : set.loadKg > otherSet.loadKg;
}

/** Returns the first of the best sets, or null if `sets` is empty. */
export function selectBestSet<Values extends SetValues>(sets: Values[]): Values | null {
  let bestSet: Values | null = null;
  for (const set of sets) {
    if (bestSet === null || isBetterSet(set, bestSet)) bestSet = set;
  }
  return bestSet;
}

export function findBestSet(entries: DiaryEntry[], exerciseId: string): DiarySet | null {
  return selectBestSet(listExerciseSessions(entries, exerciseId).flatMap(({ sets }) => sets));
}

/** An exercise's first session has no `previousBest` to exceed, so it is not a new best. */
export function isNewBest(set: SetValues, previousBest: SetValues | null): boolean {
  return previousBest !== null && isBetterSet(set, previousBest);
}
