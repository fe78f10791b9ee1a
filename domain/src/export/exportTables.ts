import { DateTime } from 'luxon';

import type { Presence } from '../access/presence';
import { getCalendarDate } from '../common/calendar';
import type { Measurement } from '../progress/measurement';
import { compareMeasurements } from '../progress/metricSeries';
import type { DiaryEntry } from '../training/diaryEntry';
import { compareDiaryEntries } from '../training/diaryOrder';

export type ExportCell = string | number | null;

/** The columns of each record type, in the order of its rows' cells. */
export const EXPORT_COLUMNS = {
  diaryEntries: [
    'date',
    'workoutNumber',
    'dayName',
    'exercise',
    'setNumber',
    'reps',
    'loadKg',
    'note',
  ],
  measurements: ['date', 'weightKg', 'muscleMassKg', 'fatMassKg', 'bodyFatPct'],
  presences: ['date', 'time', 'timezone', 'reader', 'result', 'method'],
} as const;

/** Returns one row for each set, oldest workout first. A workout's note is on its first row. */
export function listDiaryRows(
  entries: DiaryEntry[],
  getExerciseName: (exerciseId: string) => string,
): ExportCell[][] {
  const sortedEntries = [...entries].sort(compareDiaryEntries).reverse();
  return sortedEntries.flatMap(({ date, programmeDay, sets, note }, entryIndex) =>
    sets.map(({ exerciseId, reps, loadKg }, setIndex) => {
      const earlierSets = sets.slice(0, setIndex).filter((set) => set.exerciseId === exerciseId);
      return [
        date,
        entryIndex + 1,
        programmeDay?.name ?? null,
        getExerciseName(exerciseId),
        earlierSets.length + 1,
        reps,
        loadKg,
        setIndex === 0 ? note : null,
      ];
    }),
  );
}

export function listMeasurementRows(measurements: Measurement[]): ExportCell[][] {
  return [...measurements]
    .sort(compareMeasurements)
    .reverse()
    .map((measurement) => EXPORT_COLUMNS.measurements.map((column) => measurement[column]));
}

interface PresenceRowOptions {
  timezone: string;
  getReaderName: (readerId: string) => string;
  getValueLabel: (value: Presence['result'] | Presence['method']) => string;
}

/** Includes denied presences, because they are the member's data too. */
export function listPresenceRows(
  presences: Presence[],
  { timezone, getReaderName, getValueLabel }: PresenceRowOptions,
): ExportCell[][] {
  return [...presences]
    .sort((first, second) => first.at - second.at)
    .map(({ at, readerId, result, method }) => [
      getCalendarDate(at, timezone),
      // The fixed locale keeps Latin digits on every phone.
      DateTime.fromMillis(at, { zone: timezone, locale: 'en' }).toFormat('HH:mm:ss'),
      timezone,
      getReaderName(readerId),
      getValueLabel(result),
      getValueLabel(method),
    ]);
}
