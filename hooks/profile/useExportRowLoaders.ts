import {
  listDiaryRows,
  listMeasurementRows,
  listPresenceRows,
  type ExportCell,
} from '@varco/domain/export/exportTables';
import { useTranslation } from 'react-i18next';

import { fetchExercises } from '@/api/exercises';
import type { RecordType } from '@/store/records/recordStore';
import { loadFullHistory } from '@/sync/records/loadFullHistory';

import { useMemberRuntime } from '../useMemberRuntime';
import { useServices } from '../useServices';
import { useSession } from '../useSession';

/** Returns, for each record type, the function that loads all its rows in the user's language. */
export function useExportRowLoaders(): Record<RecordType, () => Promise<ExportCell[][]>> {
  const { t } = useTranslation();
  const { firebase } = useServices();
  const { centre, readers } = useSession();
  const memberRuntime = useMemberRuntime();

  async function loadDiaryRows(): Promise<ExportCell[][]> {
    const records = await loadFullHistory(memberRuntime, 'diaryEntries');
    const exercises = await fetchExercises(firebase, centre.id);
    const namesById = new Map(exercises.map(({ id, name }) => [id, name]));
    return listDiaryRows(
      records.filter((record) => !record.isDeleted),
      (exerciseId) => namesById.get(exerciseId) ?? exerciseId,
    );
  }

  async function loadMeasurementRows(): Promise<ExportCell[][]> {
    const records = await loadFullHistory(memberRuntime, 'measurements');
    return listMeasurementRows(records.filter((record) => !record.isDeleted));
  }

  async function loadPresenceRows(): Promise<ExportCell[][]> {
    return listPresenceRows(await loadFullHistory(memberRuntime, 'presences'), {
      timezone: centre.timezone,
      getReaderName: (readerId) =>
        readers.find(({ id }) => id === readerId)?.label ?? t('visits.deletedReader'),
      getValueLabel: (value) => t(`profile.export.values.${value}`),
    });
  }

  return {
    diaryEntries: loadDiaryRows,
    measurements: loadMeasurementRows,
    presences: loadPresenceRows,
  };
}
