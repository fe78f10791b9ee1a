import { addDays, DAYS_PER_WEEK, getWeekStart } from '@varco/domain/common/calendar';
import type { CalendarDate } from '@varco/domain/common/fields';
import { useState } from 'react';

import { useToday } from '../useToday';

export interface WeekSelection {
  today: CalendarDate;
  selectedDate: CalendarDate;
  /** The Monday of the week that contains `selectedDate`. */
  weekStart: CalendarDate;
  selectDate: (date: CalendarDate) => void;
  /** Selects today if the target week contains it, and otherwise that week's Monday. */
  shiftWeek: (weekCount: number) => void;
}

/**
 * Selects today, also after midnight, until another day is selected. Each new `routeParams` object
 * selects its `date`.
 */
export function useWeekSelection(routeParams?: { date: CalendarDate }): WeekSelection {
  const today = useToday();
  const [selectedDate, selectDate] = useState(routeParams?.date ?? today);
  const [previousToday, setPreviousToday] = useState(today);
  const [previousParams, setPreviousParams] = useState(routeParams);

  if (today !== previousToday) {
    setPreviousToday(today);
    // The app can stay suspended for days, so any selected day that has passed since then advances.
    if (selectedDate >= previousToday && selectedDate < today) selectDate(today);
  }
  if (routeParams !== previousParams) {
    setPreviousParams(routeParams);
    if (routeParams) selectDate(routeParams.date);
  }

  const weekStart = getWeekStart(selectedDate);

  function shiftWeek(weekCount: number): void {
    const targetWeekStart = addDays(weekStart, weekCount * DAYS_PER_WEEK);
    selectDate(targetWeekStart === getWeekStart(today) ? today : targetWeekStart);
  }

  return { today, selectedDate, weekStart, selectDate, shiftWeek };
}
