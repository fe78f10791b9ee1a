import { getCalendarDate } from '@varco/domain/common/calendar';
import type { RecordContent } from '@varco/domain/common/editableRecord';
import type { EpochMs } from '@varco/domain/common/fields';
import type { DiaryEntry, DiarySet } from '@varco/domain/training/diaryEntry';
import { getPlannedReps } from '@varco/domain/training/plannedReps';
import type { Programme, ProgrammeItem } from '@varco/domain/training/programme';

/** The first workout's loads, as a fraction of the programme's. */
const INITIAL_LOAD_RATIO = 0.55;
/** The reps that a set planned as `max` reaches in the last workout. */
const FINAL_MAX_REPS = 18;
const NOTE_INTERVAL = 7;
const NOTES = [
  'Felt strong. Add a little next time.',
  'Slept badly, so took longer rests.',
  'Coach checked my form: keep the chest up.',
  'Busy today, had to wait for the rack.',
];

/** Barbell loads change in steps of 2.5 kg, and dumbbells in steps of 1 kg. */
function roundLoad(loadKg: number): number {
  const stepKg = loadKg > 13 ? 2.5 : 1;
  return Math.round(loadKg / stepKg) * stepKg;
}

function createSets(item: ProgrammeItem, loadRatio: number, isFatigued: boolean): DiarySet[] {
  return Array.from({ length: item.sets }, (_, setIndex) => {
    const plannedReps = getPlannedReps(item.reps, setIndex);
    const missedReps = isFatigued ? Math.max(0, setIndex - 1) : 0;
    return {
      exerciseId: item.exerciseId,
      reps: (plannedReps ?? Math.round(FINAL_MAX_REPS * loadRatio)) - missedReps,
      loadKg: roundLoad((item.loadKg ?? 0) * loadRatio),
    };
  });
}

/**
 * Returns one workout for each of `startTimes`, which must be ascending. The days rotate and end
 * with the programme's last. The loads rise, fastest at first, up to the programme's.
 */
export function createDiaryHistory(
  programme: Programme,
  startTimes: EpochMs[],
  timezone: string,
): RecordContent<DiaryEntry>[] {
  const dayCount = programme.days.length;
  return startTimes.map((createdAt, index) => {
    const laterWorkoutCount = startTimes.length - 1 - index;
    const dayIndex = dayCount - 1 - (laterWorkoutCount % dayCount);
    const day = programme.days[dayIndex];
    if (!day) throw new RangeError(`programmeId=${programme.id}: no day at index ${dayIndex}`);

    const progress = ((index + 1) / startTimes.length) ** 0.8;
    const loadRatio = INITIAL_LOAD_RATIO + (1 - INITIAL_LOAD_RATIO) * progress;
    const hasNote = laterWorkoutCount % NOTE_INTERVAL === 1;
    const isFatigued = laterWorkoutCount % 2 === 0;
    return {
      date: getCalendarDate(createdAt, timezone),
      createdAt,
      note: hasNote ? (NOTES[index % NOTES.length] ?? '') : '',
      sets: day.items.flatMap((item) => createSets(item, loadRatio, isFatigued)),
      programmeDay: { programmeId: programme.id, dayIndex, name: day.name },
    };
  });
}
