import type { DiaryEntry } from './diaryEntry';

type DiarySortKey = Pick<DiaryEntry, 'date' | 'createdAt'>;

/** Sorts the newest entry first: by `date`, then by `createdAt`. */
export function compareDiaryEntries(first: DiarySortKey, second: DiarySortKey): number {
  if (first.date === second.date) return second.createdAt - first.createdAt;
  return first.date > second.date ? -1 : 1;
}

/** Returns the entries that precede `workout`. Its own stored version is excluded by `id`. */
export function listEarlierEntries(
  entries: DiaryEntry[],
  workout: DiarySortKey & Pick<DiaryEntry, 'id'>,
): DiaryEntry[] {
  return entries.filter(
    (entry) => entry.id !== workout.id && compareDiaryEntries(entry, workout) > 0,
  );
}
