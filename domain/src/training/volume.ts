import type { DiarySet } from './diaryEntry';

/** Returns the sum of reps × load, in kilograms. */
export function computeVolume(sets: Pick<DiarySet, 'reps' | 'loadKg'>[]): number {
  return sets.reduce((volume, { reps, loadKg }) => volume + reps * loadKg, 0);
}
