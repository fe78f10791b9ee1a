import { useNavigation } from '@react-navigation/native';
import type { Programme } from '@varco/domain/training/programme';
import { getProgrammeWeekNumber } from '@varco/domain/training/trainingWeek';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/IconButton';
import { ScreenTitleBar } from '@/components/ScreenTitleBar';
import { useFormatter } from '@/hooks/useFormatter';
import { useToday } from '@/hooks/useToday';

interface TrainingTitleBarProps {
  programme: Programme | null | undefined;
}

export function TrainingTitleBar({ programme }: TrainingTitleBarProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormatter();
  const today = useToday();

  function formatOverline(): string {
    if (!programme) return formatDate(today, 'full');
    const { title, startDate } = programme;
    const weekNumber = getProgrammeWeekNumber(startDate, today);
    return weekNumber === null
      ? t('training.programmeStart', { title, date: formatDate(startDate, 'dayMonth') })
      : t('training.programmeWeek', { title, weekNumber });
  }

  return (
    <ScreenTitleBar
      overline={formatOverline()}
      title={t('navigation.training')}
      actions={
        <IconButton
          icon="history"
          label={t('diary.historyTitle')}
          onPress={() => navigation.navigate('DiaryHistory')}
        />
      }
    />
  );
}
