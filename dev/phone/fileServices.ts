import { Platform } from 'react-native';

import type { DeviceServices } from '@/services/DeviceServices';
import { createExpoFileExporter } from '@/services/export/expoFileExporter';
import type { FileExporter } from '@/services/export/FileExporter';
import { deleteCachedFile } from '@/services/photo/deleteCachedFile';
import { createExpoPhotoPicker } from '@/services/photo/expoPhotoPicker';

function createDownloadExporter(): FileExporter {
  const objectUrls: string[] = [];
  return {
    async shareFile({ name, text }) {
      const link = document.createElement('a');
      link.href = URL.createObjectURL(new Blob([text], { type: 'text/csv' }));
      link.download = name;
      link.click();
      objectUrls.push(link.href);
    },
    async removeFiles() {
      objectUrls.splice(0).forEach((url) => URL.revokeObjectURL(url));
    },
  };
}

/** A browser has no cache directory or share sheet, so it uses object URLs and downloads. */
export function createFileServices(): Pick<DeviceServices, 'fileExporter' | 'photoPicker'> {
  const isBrowser = Platform.OS === 'web';
  return {
    fileExporter: isBrowser ? createDownloadExporter() : createExpoFileExporter(),
    photoPicker: createExpoPhotoPicker(
      isBrowser ? (url) => URL.revokeObjectURL(url) : deleteCachedFile,
    ),
  };
}
