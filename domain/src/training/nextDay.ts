import type { DiaryEntry } from './diaryEntry';
import { compareDiaryEntries } from './diaryOrder';
import type { Programme, ProgrammeDay } from './programme';

/** A programme day as it was earlier. Days have no id, and staff can reorder or rename them. */
export interface DayReference {
  dayIndex: number;
  name: string;
  exerciseIds: string[];
}

/**
 * Returns the current index of the referenced day, or null if it was removed. A day matches by its
 * name or by a majority of its exercises. `dayIndex` only decides between equal matches.
 */
export function resolveDayIndex(days: ProgrammeDay[], reference: DayReference): number | null {
  const matches = days
    .map(({ name, items }, dayIndex) => {
      const sharedItems = items.filter((item) => reference.exerciseIds.includes(item.exerciseId));
      return {
        dayIndex,
        hasSameName: name === reference.name,
        hasSharedMajority: sharedItems.length > items.length / 2,
        sharedCount: sharedItems.length,
        indexDistance: Math.abs(dayIndex - reference.dayIndex),
      };
    })
    .filter(({ hasSameName, hasSharedMajority }) => hasSameName || hasSharedMajority)
    .sort(
      (first, second) =>
        Number(second.hasSameName) - Number(first.hasSameName) ||
        second.sharedCount - first.sharedCount ||
        first.indexDistance - second.indexDistance,
    );
  return matches[0]?.dayIndex ?? null;
}

/** Returns the index after the latest logged day that `programme` still has, or 0 if there is none. */
export function selectNextDayIndex(programme: Programme, entries: DiaryEntry[]): number {
  for (const { programmeDay, sets } of [...entries].sort(compareDiaryEntries)) {
    if (programmeDay?.programmeId !== programme.id) continue;
    const exerciseIds = sets.map(({ exerciseId }) => exerciseId);
    const dayIndex = resolveDayIndex(programme.days, { ...programmeDay, exerciseIds });
    if (dayIndex !== null) return (dayIndex + 1) % programme.days.length;
  }
  return 0;
}
