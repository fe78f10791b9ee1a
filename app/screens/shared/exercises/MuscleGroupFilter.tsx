import { muscleGroupSchema, type MuscleGroup } from '@varco/domain/training/exercise';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { FeedbackPressable } from '@/components/FeedbackPressable';
import {
  controlSize,
  cornerRadius,
  getToneBorder,
  getToneFill,
  palette,
  spacingScale,
} from '@/theme';

const FILTER_VALUES = [null, ...muscleGroupSchema.options];

interface MuscleGroupFilterProps {
  /** Null selects all groups. */
  muscleGroup: MuscleGroup | null;
  onChange: (muscleGroup: MuscleGroup | null) => void;
}

/** A row of chips that scrolls past the screen padding, to the edges. */
export function MuscleGroupFilter({ muscleGroup, onChange }: MuscleGroupFilterProps): ReactElement {
  const { t } = useTranslation();

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
    >
      <View role="tablist" aria-label={t('exercises.fields.muscleGroup')} style={styles.row}>
        {FILTER_VALUES.map((value) => {
          const isSelected = value === muscleGroup;
          return (
            <FeedbackPressable
              key={value ?? 'all'}
              role="tab"
              aria-selected={isSelected}
              onPress={() => onChange(value)}
              style={styles.touchTarget}
            >
              <View style={[styles.chip, isSelected && styles.selected]}>
                <AppText variant="label" color={isSelected ? 'accentLight' : 'textSecondary'}>
                  {value ? t(`exercises.muscleGroups.${value}`) : t('exercises.search.allGroups')}
                </AppText>
              </View>
            </FeedbackPressable>
          );
        })}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, marginHorizontal: -spacingScale.lg, marginVertical: -spacingScale.xs },
  row: { flexDirection: 'row', gap: spacingScale.sm, paddingHorizontal: spacingScale.lg },
  touchTarget: { minHeight: controlSize.touchTarget, justifyContent: 'center' },
  chip: {
    paddingHorizontal: spacingScale.lg,
    paddingVertical: spacingScale.sm,
    borderWidth: 1,
    borderColor: palette.border,
    borderRadius: cornerRadius.full,
    backgroundColor: palette.raised,
  },
  selected: { borderColor: getToneBorder('accent'), backgroundColor: getToneFill('accent') },
});
