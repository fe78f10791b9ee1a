import { type ReactElement, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ActionMenu, type MenuAction } from '@/components/ActionMenu';
import { AppText } from '@/components/AppText';
import type { ProgrammeDays } from '@/hooks/programmes/useProgrammeDays';
import type { ProgrammeForm } from '@/hooks/programmes/useProgrammeForm';
import { spacingScale } from '@/theme';

import { DayNameSheet } from './DayNameSheet';

interface DayHeadingProps {
  form: ProgrammeForm;
  days: ProgrammeDays;
  itemCount: number;
}

/** The selected day's name and exercise count, with the menu that renames, moves or removes it. */
export function DayHeading({ form, days, itemCount }: DayHeadingProps): ReactElement {
  const { t } = useTranslation();
  const { selectedIndex, dayCount } = days;
  const namePath = `days.${selectedIndex}.name` as const;
  const name = useWatch({ control: form.control, name: namePath });
  const [isRenaming, setIsRenaming] = useState(false);

  const renameAction: MenuAction = {
    label: t('programmes.day.rename'),
    icon: 'pencil-outline',
    onSelect: () => setIsRenaming(true),
  };
  const moveEarlierAction: MenuAction = {
    label: t('programmes.day.moveEarlier'),
    icon: 'arrow-left',
    onSelect: () => days.moveSelectedDay(selectedIndex - 1),
  };
  const moveLaterAction: MenuAction = {
    label: t('programmes.day.moveLater'),
    icon: 'arrow-right',
    onSelect: () => days.moveSelectedDay(selectedIndex + 1),
  };
  const removeAction: MenuAction = {
    label: t('programmes.day.remove'),
    icon: 'trash-can-outline',
    tone: 'danger',
    onSelect: () => void days.removeSelectedDay(),
  };

  return (
    <View style={styles.row}>
      <AppText role="heading" variant="overline" color="textMuted" style={styles.title}>
        {`${name} · ${t('training.exerciseCount', { count: itemCount })}`}
      </AppText>
      <ActionMenu
        label={t('programmes.day.actions')}
        title={name}
        variant="plain"
        actions={[
          renameAction,
          ...(selectedIndex > 0 ? [moveEarlierAction] : []),
          ...(selectedIndex < dayCount - 1 ? [moveLaterAction] : []),
          ...(dayCount > 1 ? [removeAction] : []),
        ]}
      />
      <DayNameSheet
        name={name}
        isVisible={isRenaming}
        onRename={(newName) => form.setValue(namePath, newName, { shouldDirty: true })}
        onClose={() => setIsRenaming(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // The row extends over the list's gap, which its touch target already provides.
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    marginBottom: -spacingScale.md,
    paddingStart: spacingScale.xs,
    paddingEnd: spacingScale.lg,
  },
  title: { flex: 1 },
});
