import { getCalendarDate } from '../common/calendar';
import type { EpochMs } from '../common/fields';
import { formatNumberInput } from '../common/numberInput';
import type { DiaryEntry } from './diaryEntry';
import type { DiaryDraft, DraftExercise, SetTexts } from './draft';
import { getPlannedReps } from './plannedReps';
import type { Programme, ProgrammeItem } from './programme';

export interface DraftOptions {
  entryId: string;
  now: EpochMs;
  timezone: string;
  /** Selects the decimal separator of prefilled loads. */
  locale: string;
}

/** Returns the field texts of a set. A body-weight load is blank. */
export function formatSetTexts(
  { reps, loadKg }: { reps: number | null; loadKg: number | null },
  locale: string,
): SetTexts {
  return {
    loadText: loadKg ? formatNumberInput(loadKg, locale) : '',
    repsText: reps ? formatNumberInput(reps, locale) : '',
  };
}

export function createEmptyDraft({ entryId, now, timezone }: DraftOptions): DiaryDraft {
  return {
    entryId,
    createdAt: now,
    date: getCalendarDate(now, timezone),
    programmeDay: null,
    note: '',
    exercises: [],
    restTimer: null,
  };
}

function createPlannedExercise(item: ProgrammeItem, key: number, locale: string): DraftExercise {
  const sets = Array.from({ length: item.sets }, (_, setIndex) => ({
    key: setIndex,
    ...formatSetTexts({ reps: getPlannedReps(item.reps, setIndex), loadKg: item.loadKg }, locale),
    isDone: false,
  }));
  return { key, exerciseId: item.exerciseId, programmeItem: item, sets };
}

export function createProgrammeDraft(
  programme: Programme,
  dayIndex: number,
  options: DraftOptions,
): DiaryDraft {
  const day = programme.days[dayIndex];
  if (!day) throw new RangeError(`programmeId=${programme.id}: no day at dayIndex ${dayIndex}`);
  return {
    ...createEmptyDraft(options),
    programmeDay: { programmeId: programme.id, dayIndex, name: day.name },
    exercises: day.items.map((item, index) => createPlannedExercise(item, index, options.locale)),
  };
}

/** Groups only consecutive sets of an exercise, so that saving keeps the order of `entry.sets`. */
export function createEntryDraft(entry: DiaryEntry, locale: string): DiaryDraft {
  const exercises: DraftExercise[] = [];
  entry.sets.forEach((set, key) => {
    const draftSet = { key, ...formatSetTexts(set, locale), isDone: true };
    const lastExercise = exercises.at(-1);
    if (lastExercise?.exerciseId === set.exerciseId) lastExercise.sets.push(draftSet);
    else exercises.push({ key, exerciseId: set.exerciseId, programmeItem: null, sets: [draftSet] });
  });
  const { id, createdAt, date, programmeDay, note } = entry;
  return { entryId: id, createdAt, date, programmeDay, note, exercises, restTimer: null };
}
