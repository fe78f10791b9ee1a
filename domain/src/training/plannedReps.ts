import { diarySetSchema } from './diaryEntry';

/** Separates values only, so that `10/side` is not a list. */
const PER_SET_SEPARATOR = /[/,;](?=\s*(?:\d|max|amrap))/i;
const DASH = /[-–—]/;
const RANGE_BOUND_COUNT = 2;
/** A duration, a distance, a percentage or a set count: `30 s`, `1:00`, `400 m`, `70%`, `3x8`. */
const OTHER_QUANTITY_PATTERN = /\d\s*(s\b|sec|m\b|min|met|km|[x×]\s*\d|[:%'"’”′″])/i;

function splitPerSet(repsText: string): string[] {
  const dashParts = repsText.split(DASH);
  // `8-12` is a range, but `12-10-8` gives one value for each set.
  const isDashList = !PER_SET_SEPARATOR.test(repsText) && dashParts.length > RANGE_BOUND_COUNT;
  return isDashList ? dashParts : repsText.split(PER_SET_SEPARATOR);
}

/**
 * Returns the reps that a coach's `repsText` plans for `setIndex`, or null if it gives no count.
 * A range gives its first number, and the last value of a list applies to all further sets.
 */
export function getPlannedReps(repsText: string, setIndex: number): number | null {
  const parts = splitPerSet(repsText);
  const part = parts[Math.min(setIndex, parts.length - 1)] ?? '';
  if (OTHER_QUANTITY_PATTERN.test(part)) return null;
  return diarySetSchema.shape.reps.safeParse(Number.parseInt(part, 10)).data ?? null;
}
