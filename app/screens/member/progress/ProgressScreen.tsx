import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/IconButton';
import { ListGroupCell } from '@/components/ListGroupCell';
import { ListScreen } from '@/components/ListScreen';
import { ScreenTitleBar } from '@/components/ScreenTitleBar';
import { useMeasurementSheet } from '@/hooks/progress/useMeasurementSheet';
import { useProgress } from '@/hooks/progress/useProgress';
import { useFormatter } from '@/hooks/useFormatter';

import { MeasurementListItem } from './MeasurementListItem';
import { MeasurementSheet } from './MeasurementSheet';
import { ProgressOverview } from './ProgressOverview';

export function ProgressScreen(): ReactElement {
  const { t } = useTranslation();
  const { formatShortDate } = useFormatter();
  const progress = useProgress();
  const { target, isVisible, openSheet, closeSheet } = useMeasurementSheet();
  const { entries } = progress.measurements;
  const latestDate = entries[0]?.record.date;

  function handleAdd(): void {
    openSheet(null);
  }

  return (
    <>
      <ListScreen
        testID="progress"
        header={
          <ScreenTitleBar
            title={t('progress.title')}
            overline={
              latestDate && t('progress.lastMeasured', { date: formatShortDate(latestDate) })
            }
            actions={
              <IconButton
                variant="primary"
                icon="plus"
                label={t('progress.addMeasurement')}
                onPress={handleAdd}
              />
            }
          />
        }
        onRefresh={progress.refreshProgress}
        ListHeaderComponent={<ProgressOverview progress={progress} onAdd={handleAdd} />}
        data={entries}
        keyExtractor={({ record }) => record.id}
        renderItem={({ item, index }) => (
          <ListGroupCell index={index} rowCount={entries.length}>
            <MeasurementListItem entry={item} onPress={() => openSheet(item.record)} />
          </ListGroupCell>
        )}
      />
      {target && (
        <MeasurementSheet
          key={target.formId}
          target={target}
          isVisible={isVisible}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
