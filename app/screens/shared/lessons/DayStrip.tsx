import type { CalendarDate } from '@varco/domain/common/fields';
import { listWeekDates } from '@varco/domain/lessons/lessonWeek';
import { selectionAsync } from 'expo-haptics';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { WeekSelection } from '@/hooks/lessons/useWeekSelection';

import { DAY_TAB_INSET, DayTab } from './DayTab';

interface DayStripProps {
  selection: WeekSelection;
  /** The days that get a dot. */
  bookedDates?: CalendarDate[];
}

export function DayStrip({ selection, bookedDates = [] }: DayStripProps): ReactElement {
  const { t } = useTranslation();

  function handleSelect(date: CalendarDate): void {
    void selectionAsync();
    selection.selectDate(date);
  }

  return (
    <View role="tablist" aria-label={t('lessons.weekDays')} style={styles.strip}>
      {listWeekDates(selection.weekStart).map((date) => (
        <DayTab
          key={date}
          date={date}
          isSelected={date === selection.selectedDate}
          isToday={date === selection.today}
          hasBooking={bookedDates.includes(date)}
          onPress={() => handleSelect(date)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', justifyContent: 'center', marginHorizontal: -DAY_TAB_INSET },
});
