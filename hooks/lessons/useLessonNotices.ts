import { MINUTE_MS } from '@varco/domain/common/calendar';
import type { Booking } from '@varco/domain/lessons/booking';
import { listLessonNotices, type LessonNotice } from '@varco/domain/lessons/lessonNotices';
import { useStore } from 'zustand';

import { useErrorToast } from '../useErrorToast';
import { useMemberRuntime } from '../useMemberRuntime';
import { useNow } from '../useNow';

interface LessonNoticeList {
  notices: LessonNotice[];
  dismissNotice: (noticeId: string) => void;
}

export function useLessonNotices(bookings: Booking[]): LessonNoticeList {
  const { dismissedNoticeStore } = useMemberRuntime();
  const { isRestored, value: dismissedIds, updateValue } = useStore(dismissedNoticeStore);
  const showErrorToast = useErrorToast();
  const currentNotices = listLessonNotices(bookings, useNow(MINUTE_MS));

  function dismissNotice(noticeId: string): void {
    // Dropping the ids of expired notices bounds the stored list.
    const currentIds = currentNotices.map(({ id }) => id);
    updateValue((ids) => [...ids.filter((id) => currentIds.includes(id)), noticeId]).catch(
      showErrorToast,
    );
  }

  const notices = isRestored ? currentNotices.filter(({ id }) => !dismissedIds.includes(id)) : [];
  return { notices, dismissNotice };
}
