import type { CsvFile, FileExporter } from '@/services/export/FileExporter';

export class FakeFileExporter implements FileExporter {
  /** The shared files that are still on the phone, oldest first. */
  files: CsvFile[] = [];

  async shareFile(file: CsvFile): Promise<void> {
    this.files.push(file);
  }

  async removeFiles(): Promise<void> {
    this.files = [];
  }
}
