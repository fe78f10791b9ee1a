import { selectionAsync } from 'expo-haptics';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { controlSize, cornerRadius, getToneFill, spacingScale } from '@/theme';

import { AppText } from './AppText';
import { FeedbackPressable } from './FeedbackPressable';
import { SurfaceCard } from './SurfaceCard';

interface SegmentedControlProps<Value extends string | number> {
  /** Names the group for screen readers; not drawn. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Segments share the width, and scroll sideways when their labels do not fit. */
export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  function handleSelect(selectedValue: Value): void {
    void selectionAsync();
    onChange(selectedValue);
  }

  return (
    <SurfaceCard isPadded={false} style={styles.track}>
      <ScrollView
        horizontal
        alwaysBounceHorizontal={false}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.scrollContent}
      >
        <View role="tablist" aria-label={label} style={styles.segments}>
          {options.map((option) => {
            const isSelected = option.value === value;
            return (
              <FeedbackPressable
                key={option.value}
                role="tab"
                aria-selected={isSelected}
                onPress={() => handleSelect(option.value)}
                style={styles.segment}
              >
                <View style={[styles.indicator, isSelected && styles.selected]}>
                  <AppText
                    variant="label"
                    color={isSelected ? 'accentLight' : 'textSecondary'}
                    isCentered
                  >
                    {option.label}
                  </AppText>
                </View>
              </FeedbackPressable>
            );
          })}
        </View>
      </ScrollView>
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: cornerRadius.field },
  scrollContent: { flexGrow: 1 },
  segments: { flexGrow: 1, flexDirection: 'row', paddingHorizontal: spacingScale.xs },
  segment: {
    flexGrow: 1,
    minWidth: controlSize.touchTarget,
    minHeight: controlSize.touchTarget,
    paddingVertical: spacingScale.xs,
  },
  indicator: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacingScale.xs,
    borderRadius: cornerRadius.field - spacingScale.xs,
  },
  selected: { backgroundColor: getToneFill('accent') },
});
