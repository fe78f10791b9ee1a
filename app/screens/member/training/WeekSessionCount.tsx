import { DAYS_PER_WEEK } from '@varco/domain/common/calendar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';

interface WeekSessionCountProps {
  sessionCount: number;
  dayCount: number;
}

export function WeekSessionCount({ sessionCount, dayCount }: WeekSessionCountProps): ReactElement {
  const { t } = useTranslation();
  // `dayCount` is no weekly target if it exceeds a week, and "4 of 3" would read as an error.
  const hasTarget = dayCount <= DAYS_PER_WEEK && sessionCount <= dayCount;

  return (
    <View accessible style={styles.container}>
      <AppText testID="week-sessions" variant="caption" color="textSecondary">
        <AppText variant="headline">{sessionCount}</AppText>
        {hasTarget && ` ${t('training.weeklyTarget', { dayCount })}`}
      </AppText>
      <AppText variant="caption" color="textSecondary">
        {t('training.thisWeek')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'flex-end' },
});
