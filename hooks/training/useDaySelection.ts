import { type DayReference, resolveDayIndex } from '@varco/domain/training/nextDay';
import type { ProgrammeDay } from '@varco/domain/training/programme';
import { useState } from 'react';

interface DaySelection {
  day: ProgrammeDay;
  dayIndex: number;
  selectDay: (dayIndex: number) => void;
}

/** Selects `defaultIndex` until the member picks a day, then follows that day if staff move it. */
export function useDaySelection(days: ProgrammeDay[], defaultIndex: number): DaySelection {
  const [reference, setReference] = useState<DayReference | null>(null);

  function getDay(index: number): ProgrammeDay {
    const day = days[index];
    if (!day) throw new RangeError(`index=${index} is out of range for ${days.length} days`);
    return day;
  }

  function selectDay(index: number): void {
    const { name, items } = getDay(index);
    setReference({ dayIndex: index, name, exerciseIds: items.map((item) => item.exerciseId) });
  }

  const selectedIndex = reference && resolveDayIndex(days, reference);
  const dayIndex = selectedIndex ?? defaultIndex;
  return { day: getDay(dayIndex), dayIndex, selectDay };
}
