import type { DiaryEntry } from '@varco/domain/training/diaryEntry';
import type { Exercise } from '@varco/domain/training/exercise';
import { selectNextDayIndex } from '@varco/domain/training/nextDay';
import type { Programme } from '@varco/domain/training/programme';
import { countWeekSessions } from '@varco/domain/training/trainingWeek';
import { useMemo } from 'react';

import { combineQueryStates } from '../combineQueryStates';
import { useExercises } from '../exercises/useExercises';
import { useActiveProgramme } from '../programmes/useActiveProgramme';
import type { RecordsResult } from '../records/useRecords';
import { useMemberSession } from '../useMemberSession';
import { useToday } from '../useToday';
import { useDiary } from './useDiary';

const RECENT_ENTRY_COUNT = 3;

export interface ProgrammeProgress {
  nextDayIndex: number;
  weekSessionCount: number;
}

interface TrainingOverview {
  /** Undefined until it has loaded, and null when none is assigned. */
  programme: Programme | null | undefined;
  /** Null without the full diary, because it could be wrong. */
  progress: ProgrammeProgress | null;
  exercisesById: ReadonlyMap<string, Exercise>;
  recentDiary: RecordsResult<DiaryEntry>;
  isLoading: boolean;
  /** Excludes a failed first download of the diary, which `recentDiary` reports. */
  hasError: boolean;
  hasStoredData: boolean;
  refreshOverview: () => Promise<void>;
}

export function useTrainingOverview(): TrainingOverview {
  const today = useToday();
  const programmeQuery = useActiveProgramme(useMemberSession().member.id);
  const exercisesQuery = useExercises();
  const diary = useDiary();
  const queries = [programmeQuery, exercisesQuery];
  const { error, retryQuery } = combineQueryStates(queries);
  const programme = programmeQuery.data;
  const { entries, hasFullHistory } = diary;

  const progress = useMemo(() => {
    if (!programme || !hasFullHistory) return null;
    const records = entries.map(({ record }) => record);
    return {
      nextDayIndex: selectNextDayIndex(programme, records),
      weekSessionCount: countWeekSessions(records, today),
    };
  }, [programme, entries, hasFullHistory, today]);

  function refreshOverview(): Promise<void> {
    retryQuery();
    return diary.refreshRecords();
  }

  // A first download starts with the oldest page, so its entries are not the recent ones.
  const recentEntries = hasFullHistory
    ? entries
    : entries.filter(({ syncStatus }) => syncStatus !== 'synced');

  return {
    programme,
    progress,
    exercisesById: exercisesQuery.exercisesById,
    recentDiary: { ...diary, entries: recentEntries.slice(0, RECENT_ENTRY_COUNT) },
    isLoading: programme ? diary.isLoading || exercisesQuery.isLoading : programmeQuery.isLoading,
    hasError: error !== null || (hasFullHistory && diary.error !== null),
    hasStoredData: queries.every(({ data }) => data !== undefined),
    refreshOverview,
  };
}
