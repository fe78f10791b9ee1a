import type { DateTime } from 'luxon';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacingScale } from '@/theme';

import { AppText } from './AppText';
import { MAX_CALENDAR_FONT_SCALE } from './CalendarDay';
import { IconButton } from './IconButton';

const DAYS_PER_WEEK = 7;

interface CalendarMonthHeaderProps {
  month: DateTime;
  hasPreviousMonth: boolean;
  hasNextMonth: boolean;
  onAddMonths: (monthCount: number) => void;
}

export function CalendarMonthHeader({
  month,
  hasPreviousMonth,
  hasNextMonth,
  onAddMonths,
}: CalendarMonthHeaderProps): ReactElement {
  const { t } = useTranslation();
  const monday = month.startOf('week');
  const weekdayNames = Array.from({ length: DAYS_PER_WEEK }, (_, index) =>
    monday.plus({ days: index }).toLocaleString({ weekday: 'short' }),
  );

  return (
    <>
      <View style={styles.titleRow}>
        <AppText role="heading" variant="subheading" style={styles.title}>
          {month.toLocaleString({ month: 'long', year: 'numeric' })}
        </AppText>
        <IconButton
          icon="chevron-left"
          label={t('common.previousMonth')}
          isDisabled={!hasPreviousMonth}
          onPress={() => onAddMonths(-1)}
        />
        <IconButton
          icon="chevron-right"
          label={t('common.nextMonth')}
          isDisabled={!hasNextMonth}
          onPress={() => onAddMonths(1)}
        />
      </View>
      <View aria-hidden style={styles.weekdayRow}>
        {weekdayNames.map((name) => (
          <AppText
            key={name}
            variant="footnote"
            color="textMuted"
            isCentered
            maxFontSizeMultiplier={MAX_CALENDAR_FONT_SCALE}
            style={styles.title}
          >
            {name}
          </AppText>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacingScale.sm,
    padding: spacingScale.md,
  },
  weekdayRow: { flexDirection: 'row', paddingBottom: spacingScale.xs },
  title: { flex: 1, textTransform: 'capitalize' },
});
