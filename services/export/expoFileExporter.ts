import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { CsvFile, FileExporter } from './FileExporter';

const CSV_FILE_TYPE = { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' };

function getOutputDirectory(): Directory {
  return new Directory(Paths.cache, 'exports');
}

async function removeFiles(): Promise<void> {
  const outputDirectory = getOutputDirectory();
  if (outputDirectory.exists) outputDirectory.delete();
}

/** Keeps the file, because on Android the receiving app can read it after `shareAsync` resolves. */
async function shareFile({ name, text }: CsvFile): Promise<void> {
  const file = new File(getOutputDirectory(), name);
  file.create({ intermediates: true, overwrite: true });
  file.write(text);
  await shareAsync(file.uri, CSV_FILE_TYPE);
}

export function createExpoFileExporter(): FileExporter {
  return { shareFile, removeFiles };
}
