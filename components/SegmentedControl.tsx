import { selectionAsync } from 'expo-haptics';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { ScrollView, type StyleProp, StyleSheet, type TextStyle, View } from 'react-native';

import { controlSize, cornerRadius, getToneFill, spacingScale } from '@/theme';

import { AppText } from './AppText';
import { FeedbackPressable } from './FeedbackPressable';
import { Icon } from './Icon';
import { SurfaceCard } from './SurfaceCard';
import { useIsLargeText } from './useIsLargeText';

interface SegmentedControlProps<Value extends string | number> {
  /** Names the group for screen readers; not drawn. */
  label: string;
  /** `errorLabel` marks a segment whose content is invalid, and names it for screen readers. */
  options: readonly { value: Value; label: string; errorLabel?: string }[];
  value: Value;
  onChange: (value: Value) => void;
  labelStyle?: StyleProp<TextStyle>;
}

/** Segments share the width, and scroll sideways when their labels do not fit. */
export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  labelStyle,
}: SegmentedControlProps<Value>): ReactElement {
  const isLargeText = useIsLargeText();
  const scrollViewRef = useRef<ScrollView>(null);
  const [offsetsByValue, setOffsetsByValue] = useState<ReadonlyMap<Value, number>>(new Map());
  const selectedOffset = offsetsByValue.get(value) ?? 0;

  // Keeps the selected segment visible, together with a tappable part of the previous one.
  useEffect(() => {
    scrollViewRef.current?.scrollTo({ x: Math.max(selectedOffset - controlSize.regular, 0) });
  }, [selectedOffset]);

  function storeOffset(segmentValue: Value, offset: number): void {
    setOffsetsByValue((offsets) => new Map(offsets).set(segmentValue, offset));
  }

  function handleSelect(selectedValue: Value): void {
    void selectionAsync();
    onChange(selectedValue);
  }

  return (
    <SurfaceCard isPadded={false} style={styles.track}>
      <ScrollView
        ref={scrollViewRef}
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
                aria-label={option.errorLabel}
                aria-selected={isSelected}
                onPress={() => handleSelect(option.value)}
                onLayout={({ nativeEvent }) => storeOffset(option.value, nativeEvent.layout.x)}
                style={styles.segment}
              >
                <View
                  style={[
                    styles.indicator,
                    isLargeText && styles.wideIndicator,
                    isSelected && styles.selected,
                  ]}
                >
                  {option.errorLabel ? (
                    <View style={styles.errorIcon}>
                      <Icon name="alert-circle" size={14} color="danger" />
                    </View>
                  ) : null}
                  <AppText
                    variant="label"
                    color={isSelected ? 'accentLight' : 'textSecondary'}
                    isCentered
                    numberOfLines={1}
                    style={labelStyle}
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
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacingScale.xs,
    borderRadius: cornerRadius.field - spacingScale.xs,
  },
  wideIndicator: { paddingHorizontal: spacingScale.md },
  errorIcon: { marginStart: spacingScale.xs, marginEnd: -spacingScale.xs },
  selected: { backgroundColor: getToneFill('accent') },
});
