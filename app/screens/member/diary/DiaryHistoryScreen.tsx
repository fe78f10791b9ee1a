import type { ReactElement } from 'react';

import { useDiary } from '@/hooks/training/useDiary';
import { useDiaryCalendar } from '@/hooks/training/useDiaryCalendar';

import { RecordHistory } from '../history/RecordHistory';
import { DiaryListItem } from './DiaryListItem';

export function DiaryHistoryScreen(): ReactElement {
  const diary = useDiary();
  const calendar = useDiaryCalendar(diary.entries);

  return (
    <RecordHistory
      testID="diary-history"
      keyPrefix="diary"
      records={diary}
      calendar={calendar}
      renderEntry={(entry) => <DiaryListItem entry={entry} />}
    />
  );
}
