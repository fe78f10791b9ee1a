import { normalizeSearchText, splitSearchWords } from '../common/searchText';
import type { Exercise, MuscleGroup } from './exercise';

export interface ExerciseCriteria {
  searchText: string;
  /** Null selects all groups. */
  muscleGroup: MuscleGroup | null;
  isArchived: boolean;
}

/** Returns the matches, sorted by name. Each word of `searchText` may be anywhere in the name. */
export function searchExercises(exercises: Exercise[], criteria: ExerciseCriteria): Exercise[] {
  const searchWords = splitSearchWords(criteria.searchText);
  // Hermes constructs a native collator on each `localeCompare`, and this runs on each keystroke.
  const collator = new Intl.Collator();
  return exercises
    .filter(({ isArchived }) => isArchived === criteria.isArchived)
    .filter(
      ({ muscleGroup }) => criteria.muscleGroup === null || muscleGroup === criteria.muscleGroup,
    )
    .filter(({ name }) => searchWords.every((word) => normalizeSearchText(name).includes(word)))
    .sort((first, second) => collator.compare(first.name, second.name));
}
