export interface CsvFile {
  name: string;
  text: string;
}

export interface FileExporter {
  /** Resolves when the share sheet closes. The platforms do not report whether it was cancelled. */
  shareFile: (file: CsvFile) => Promise<void>;
  /** Deletes the copies that `shareFile` left on the phone. */
  removeFiles: () => Promise<void>;
}
