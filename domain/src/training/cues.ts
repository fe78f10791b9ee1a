/** A bullet or step number, as in text pasted from a list. The app numbers the cues itself. */
const LIST_MARKER = /^([-–•*]|\d{1,2}[.)])(\s+|$)/;

/** Returns the non-blank lines of an exercise's `cues`, without list markers. */
export function splitCues(cues: string): string[] {
  return cues
    .split('\n')
    .map((line) => line.trim().replace(LIST_MARKER, ''))
    .filter((line) => line !== '');
}
