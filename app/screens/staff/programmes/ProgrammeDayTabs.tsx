import type { ReactElement } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/ActionButton';
import { SegmentedControl } from '@/components/SegmentedControl';
import type { ProgrammeDays } from '@/hooks/programmes/useProgrammeDays';
import type { ProgrammeForm } from '@/hooks/programmes/useProgrammeForm';
import { spacingScale } from '@/theme';

interface ProgrammeDayTabsProps {
  form: ProgrammeForm;
  days: ProgrammeDays;
}

export function ProgrammeDayTabs({ form: { control }, days }: ProgrammeDayTabsProps): ReactElement {
  const { t } = useTranslation();
  const { errors } = useFormState({ control });
  // Watching `days` itself would render the tabs on each keystroke in an exercise.
  const dayNames = useWatch({
    control,
    name: 'days',
    compute: (dayValues) => dayValues.map(({ name }) => name),
  });

  return (
    <View style={styles.row}>
      <View style={styles.tabs}>
        <SegmentedControl
          label={t('programmes.day.tabsLabel')}
          options={dayNames.map((label, dayIndex) => ({
            value: dayIndex,
            label,
            errorLabel: errors.days?.[dayIndex] && t('programmes.day.invalid', { name: label }),
          }))}
          value={days.selectedIndex}
          onChange={days.selectDay}
          labelStyle={styles.tabLabel}
        />
      </View>
      <ActionButton
        label={t('programmes.day.addShort')}
        accessibilityLabel={t('programmes.day.add')}
        icon="plus"
        variant="secondary"
        size="compact"
        onPress={days.addDay}
        style={styles.addButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: spacingScale.sm,
    paddingHorizontal: spacingScale.lg,
    paddingBottom: spacingScale.xs,
  },
  tabs: { flex: 1 },
  tabLabel: { maxWidth: 88, marginHorizontal: spacingScale.sm },
  addButton: { paddingHorizontal: spacingScale.md },
});
