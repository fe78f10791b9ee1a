import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { FeedbackPressable } from '@/components/FeedbackPressable';
import { controlSize, cornerRadius, getToneFill, palette, spacingScale } from '@/theme';

export interface PanelOption<Value> {
  value: Value;
  label: string;
}

interface OptionGroupProps<Value> {
  label: string;
  options: PanelOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function OptionGroup<Value>({
  label,
  options,
  value,
  onChange,
}: OptionGroupProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      <AppText variant="label" color="textSecondary">
        {label}
      </AppText>
      <View style={styles.options}>
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <FeedbackPressable
              key={option.label}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onChange(option.value)}
              style={[styles.option, isSelected && styles.selectedOption]}
            >
              <AppText variant="label" color={isSelected ? 'info' : 'textPrimary'}>
                {option.label}
              </AppText>
            </FeedbackPressable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacingScale.sm },
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: spacingScale.xs },
  option: {
    flexGrow: 1,
    minHeight: controlSize.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacingScale.sm,
    borderRadius: cornerRadius.tile,
    backgroundColor: palette.raised,
  },
  selectedOption: { backgroundColor: getToneFill('info') },
});
