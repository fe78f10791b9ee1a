import { MAX_ITEM_COUNT } from '@varco/domain/training/programme';
import { getNewItemValues } from '@varco/domain/training/programmeForm';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { MenuAction } from '@/components/ActionMenu';

import type { ProgrammeForm } from './useProgrammeForm';

interface ProgrammeItems {
  items: { id: string; exerciseId: string }[];
  isFull: boolean;
  addItem: (exerciseId: string) => void;
  /** Updates an error of the whole day, which the validation of a single field leaves in place. */
  revalidateDay: () => void;
  listItemActions: (itemIndex: number) => MenuAction[];
}

/** Edits the exercises of one day. Remount the component when `dayIndex` changes. */
export function useProgrammeItems(form: ProgrammeForm, dayIndex: number): ProgrammeItems {
  const { t } = useTranslation();
  const name = `days.${dayIndex}.items` as const;
  const { fields, append, move, remove } = useFieldArray({ control: form.control, name });

  function revalidateDay(): void {
    if (form.getFieldState(name).invalid) void form.trigger(name);
  }

  function addItem(exerciseId: string): void {
    append(getNewItemValues(exerciseId), { shouldFocus: false });
    revalidateDay();
  }

  function removeItem(itemIndex: number): void {
    remove(itemIndex);
    revalidateDay();
  }

  function listItemActions(itemIndex: number): MenuAction[] {
    const moveUpAction: MenuAction = {
      label: t('programmes.item.moveUp'),
      icon: 'arrow-up',
      onSelect: () => move(itemIndex, itemIndex - 1),
    };
    const moveDownAction: MenuAction = {
      label: t('programmes.item.moveDown'),
      icon: 'arrow-down',
      onSelect: () => move(itemIndex, itemIndex + 1),
    };
    const removeAction: MenuAction = {
      label: t('programmes.item.remove'),
      icon: 'trash-can-outline',
      tone: 'danger',
      onSelect: () => removeItem(itemIndex),
    };
    return [
      ...(itemIndex > 0 ? [moveUpAction] : []),
      ...(itemIndex < fields.length - 1 ? [moveDownAction] : []),
      removeAction,
    ];
  }

  return {
    items: fields,
    isFull: fields.length >= MAX_ITEM_COUNT,
    addItem,
    revalidateDay,
    listItemActions,
  };
}
