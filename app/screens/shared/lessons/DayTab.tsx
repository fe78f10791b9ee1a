import type { CalendarDate } from '@varco/domain/common/fields';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AccentGradient } from '@/components/AccentGradient';
import { AppText } from '@/components/AppText';
import { FeedbackPressable } from '@/components/FeedbackPressable';
import { useFormatter } from '@/hooks/useFormatter';
import { controlSize, cornerRadius, palette, spacingScale } from '@/theme';

/** Half the gap between two tiles. It is padding, so that it belongs to the touch target. */
export const DAY_TAB_INSET = 3;
/** Seven tabs share the width, so their text cannot grow further. */
const MAX_FONT_SCALE = 1.3;

interface DayTabProps {
  date: CalendarDate;
  isSelected: boolean;
  isToday: boolean;
  hasBooking: boolean;
  onPress: () => void;
}

export function DayTab({
  date,
  isSelected,
  isToday,
  hasBooking,
  onPress,
}: DayTabProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const labelParts = [formatDate(date, 'full')];
  if (isToday) labelParts.push(t('common.today'));
  if (hasBooking) labelParts.push(t('lessons.hasBooking'));
  const unselectedColor = isToday ? 'accent' : 'textPrimary';
  const dotColor = isSelected ? palette.onAccent : palette.accent;

  return (
    <FeedbackPressable
      role="tab"
      aria-label={labelParts.join(', ')}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.tab}
    >
      <View style={styles.tile}>
        {isSelected && <AccentGradient direction="diagonal" />}
        <AppText
          variant="footnote"
          color={isSelected ? 'onAccent' : 'textSecondary'}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {formatDate(date, 'weekday')}
        </AppText>
        <AppText
          variant="subheading"
          color={isSelected ? 'onAccent' : unselectedColor}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {formatDate(date, 'day')}
        </AppText>
        <View style={[styles.dot, hasBooking && { backgroundColor: dotColor }]} />
      </View>
    </FeedbackPressable>
  );
}

const styles = StyleSheet.create({
  // On a 320 pt phone, `minWidth` extends the strip into the screen's padding.
  tab: { flex: 1, minWidth: controlSize.touchTarget, paddingHorizontal: DAY_TAB_INSET },
  tile: {
    alignItems: 'center',
    paddingVertical: spacingScale.sm,
    borderRadius: cornerRadius.field,
    backgroundColor: palette.card,
    overflow: 'hidden',
  },
  dot: { width: 5, height: 5, marginTop: spacingScale.xxs, borderRadius: cornerRadius.full },
});
