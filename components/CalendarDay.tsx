import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DateData } from 'react-native-calendars';

import { controlSize, cornerRadius, getToneFill, palette, type PaletteColor } from '@/theme';

import { AccentGradient } from './AccentGradient';
import { AppText } from './AppText';
import { FeedbackPressable } from './FeedbackPressable';

/** Seven columns have no room for larger text. */
export const MAX_CALENDAR_FONT_SCALE = 1.4;

export interface DayMarking {
  marked?: boolean;
  today?: boolean;
  selected?: boolean;
  disabled?: boolean;
  accessibilityLabel?: string;
}

/** The props that react-native-calendars passes to a `dayComponent`. */
interface CalendarDayProps {
  date?: DateData;
  marking?: DayMarking;
  onPress?: (date?: DateData) => void;
}

function getContentColor(marking: DayMarking): PaletteColor {
  if (marking.selected) return 'onAccent';
  if (marking.marked) return 'accentLight';
  return marking.disabled ? 'textMuted' : 'textPrimary';
}

export function CalendarDay({ date, marking = {}, onPress }: CalendarDayProps): ReactElement {
  const color = getContentColor(marking);

  return (
    <FeedbackPressable
      aria-label={marking.accessibilityLabel}
      accessibilityState={{ selected: marking.selected }}
      disabled={marking.disabled}
      onPress={() => onPress?.(date)}
      style={styles.cell}
    >
      <View style={[styles.tile, marking.marked && styles.marked, marking.today && styles.today]}>
        {marking.selected && <AccentGradient direction="diagonal" />}
        <AppText
          variant={marking.disabled ? 'body' : 'bodyStrong'}
          color={color}
          maxFontSizeMultiplier={MAX_CALENDAR_FONT_SCALE}
        >
          {date?.day}
        </AppText>
        {marking.marked && <View style={[styles.dot, { backgroundColor: palette[color] }]} />}
      </View>
    </FeedbackPressable>
  );
}

const styles = StyleSheet.create({
  cell: {
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: controlSize.touchTarget,
  },
  tile: {
    width: '90%',
    maxWidth: 44,
    minHeight: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: cornerRadius.tile,
    overflow: 'hidden',
  },
  marked: { backgroundColor: getToneFill('accent') },
  today: { borderWidth: 1, borderColor: palette.accent },
  dot: { position: 'absolute', bottom: 4, width: 4, height: 4, borderRadius: cornerRadius.full },
});
