import type { DiaryEntry, DiarySet } from './diaryEntry';
import { listEarlierEntries } from './diaryOrder';
import { findBestSet, isNewBest, selectBestSet } from './exerciseHistory';
import { computeVolume } from './volume';

export interface ExerciseSummary {
  exerciseId: string;
  sets: DiarySet[];
  volumeKg: number;
  /** The index in `sets` of the set that exceeded every earlier entry, or null. */
  newBestIndex: number | null;
}

/** Groups the sets of `entry` by exercise, in logged order. Later entries of `history` are ignored. */
export function summarizeExercises(entry: DiaryEntry, history: DiaryEntry[]): ExerciseSummary[] {
  const earlierEntries = listEarlierEntries(history, entry);
  const exerciseIds = new Set(entry.sets.map(({ exerciseId }) => exerciseId));

  return [...exerciseIds].map((exerciseId) => {
    const sets = entry.sets.filter((set) => set.exerciseId === exerciseId);
    const bestSet = selectBestSet(sets);
    const hasNewBest =
      bestSet !== null && isNewBest(bestSet, findBestSet(earlierEntries, exerciseId));
    return {
      exerciseId,
      sets,
      volumeKg: computeVolume(sets),
      newBestIndex: hasNewBest ? sets.indexOf(bestSet) : null,
    };
  });
}
