import { useNavigation } from '@react-navigation/native';
import type { DiaryEntry } from '@varco/domain/training/diaryEntry';
import { computeVolume } from '@varco/domain/training/volume';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SyncStatusChip } from '@/app/screens/shared/SyncStatusChip';
import { IconTile } from '@/components/IconTile';
import { ListItem } from '@/components/ListItem';
import { useTrainingFormatter } from '@/hooks/training/useTrainingFormatter';
import { useFormatter } from '@/hooks/useFormatter';
import type { RecordEntry } from '@/store/records/collectionState';

interface DiaryListItemProps {
  entry: RecordEntry<DiaryEntry>;
}

export function DiaryListItem({ entry }: DiaryListItemProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatRelativeDate } = useFormatter();
  const { formatVolume } = useTrainingFormatter();
  const { id, date, sets, programmeDay } = entry.record;
  const volumeKg = computeVolume(sets);
  const details = [formatRelativeDate(date), t('training.setCount', { count: sets.length })];
  if (volumeKg > 0) details.push(formatVolume(volumeKg));

  return (
    <ListItem
      title={programmeDay?.name ?? t('training.freeWorkout')}
      subtitle={details.join(' · ')}
      leading={<IconTile icon="notebook-outline" tone="info" />}
      footer={entry.syncStatus !== 'synced' && <SyncStatusChip syncStatus={entry.syncStatus} />}
      hasChevron
      onPress={() => navigation.navigate('DiarySummary', { entryId: id })}
    />
  );
}
