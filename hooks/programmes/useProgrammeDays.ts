import { MAX_DAY_COUNT } from '@varco/domain/training/programme';
import { getNewDayValues } from '@varco/domain/training/programmeForm';
import { useState } from 'react';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/showToast';
import { useConfirmDialog } from '@/components/useConfirmDialog';

import type { ProgrammeForm } from './useProgrammeForm';

export interface ProgrammeDays {
  dayCount: number;
  selectedIndex: number;
  /** Changes with the selected day and with its index, since a field array cannot change its name. */
  selectedKey: string;
  /** The exercise of the selected day that is yet to be scrolled into view. */
  scrollIndex: number | null;
  setScrollIndex: (itemIndex: number | null) => void;
  selectDay: (dayIndex: number) => void;
  addDay: () => void;
  moveSelectedDay: (targetIndex: number) => void;
  removeSelectedDay: () => Promise<void>;
}

export function useProgrammeDays({ control, getValues }: ProgrammeForm): ProgrammeDays {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmDialog();
  const { fields, append, move, remove } = useFieldArray({ control, name: 'days' });
  const [selectedIndex, setSelectedIndex] = useState(0);
  const [scrollIndex, setScrollIndex] = useState<number | null>(null);

  function selectDay(dayIndex: number): void {
    setSelectedIndex(dayIndex);
    setScrollIndex(null);
  }

  function addDay(): void {
    if (fields.length >= MAX_DAY_COUNT) {
      showToast({ tone: 'warning', title: t('programmes.day.limit', { limit: MAX_DAY_COUNT }) });
      return;
    }
    const newDay = getNewDayValues(getValues('days'), (number) =>
      t('programmes.day.defaultName', { number }),
    );
    append(newDay, { shouldFocus: false });
    selectDay(fields.length);
  }

  function moveSelectedDay(targetIndex: number): void {
    move(selectedIndex, targetIndex);
    selectDay(targetIndex);
  }

  async function removeSelectedDay(): Promise<void> {
    const { name, items } = getValues(`days.${selectedIndex}`);
    const isConfirmed =
      items.length === 0 ||
      (await requestConfirmation({
        title: t('programmes.day.removeTitle', { name }),
        message: t('programmes.day.removeMessage', { count: items.length }),
        confirmLabel: t('programmes.day.remove'),
        isDestructive: true,
      }));
    if (!isConfirmed) return;
    remove(selectedIndex);
    selectDay(Math.max(0, selectedIndex - 1));
  }

  return {
    dayCount: fields.length,
    selectedIndex,
    selectedKey: `${fields[selectedIndex]?.id}:${selectedIndex}`,
    scrollIndex,
    setScrollIndex,
    selectDay,
    addDay,
    moveSelectedDay,
    removeSelectedDay,
  };
}
