import type { DiarySet } from './diaryEntry';
import { selectBestSet, type ExerciseSession } from './exerciseHistory';

export interface PersonalBest {
  set: DiarySet;
  /** The earliest session that reached `set`. */
  session: ExerciseSession;
}

/** `sessions` is ordered newest first. Returns null if it is empty. */
export function findPersonalBest(sessions: ExerciseSession[]): PersonalBest | null {
  const set = selectBestSet([...sessions].reverse().flatMap(({ sets }) => sets));
  const session = set && sessions.find(({ sets }) => sets.includes(set));
  return session ? { set, session } : null;
}
