import { useMutation } from '@tanstack/react-query';
import { EXPORT_COLUMNS } from '@varco/domain/export/exportTables';
import { useTranslation } from 'react-i18next';

import { getFailureReason } from '@/api/BackendError';
import type { NoticeBannerProps } from '@/components/NoticeBanner';
import type { CsvFile } from '@/services/export/FileExporter';
import { serializeCsv } from '@/services/export/serializeCsv';
import type { RecordType } from '@/store/records/recordStore';

import { useServices } from '../useServices';
import { useToday } from '../useToday';
import { useExportRowLoaders } from './useExportRowLoaders';

interface DataExport {
  exportRecords: (type: RecordType) => void;
  /** The type whose file is being prepared, or null. */
  loadingType: RecordType | null;
  /** Why the last export shared no file, or null. */
  notice: Pick<NoticeBannerProps, 'tone' | 'message'> | null;
}

/** Shares one record type as a CSV file. Unmounting before the file is ready cancels the sharing. */
export function useDataExport(): DataExport {
  const { t } = useTranslation();
  const { fileExporter, deviceInfo } = useServices();
  const today = useToday();
  const rowLoaders = useExportRowLoaders();

  async function createFile(type: RecordType): Promise<CsvFile | null> {
    const rows = await rowLoaders[type]();
    if (rows.length === 0) return null;
    const header = EXPORT_COLUMNS[type].map((column) => t(`profile.export.columns.${column}`));
    return {
      name: `varco-${t(`profile.export.${type}.fileName`)}-${today}.csv`,
      text: serializeCsv([header, ...rows], deviceInfo.languageTags[0]),
    };
  }

  const creation = useMutation({ mutationFn: createFile });
  const sharing = useMutation({ mutationFn: (file: CsvFile) => fileExporter.shareFile(file) });

  function exportRecords(type: RecordType): void {
    if (creation.isPending || sharing.isPending) return;
    sharing.reset();
    creation.mutate(type, { onSuccess: (file) => file && sharing.mutate(file) });
  }

  function getNotice(): DataExport['notice'] {
    const error = creation.error ?? sharing.error;
    if (error) {
      const isOffline = getFailureReason(error) === 'networkUnavailable';
      return { tone: 'danger', message: t(`profile.export.${isOffline ? 'offline' : 'error'}`) };
    }
    if (creation.isSuccess && creation.data === null) {
      return { tone: 'info', message: t(`profile.export.${creation.variables}.empty`) };
    }
    return null;
  }

  return {
    exportRecords,
    loadingType: creation.isPending ? creation.variables : null,
    notice: getNotice(),
  };
}
