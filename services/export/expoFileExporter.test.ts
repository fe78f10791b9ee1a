import { shareAsync } from 'expo-sharing';

import { createExpoFileExporter } from './expoFileExporter';

const mockTextByUri = new Map<string, string>();

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => {
  class Entry {
    constructor(parent, name) {
      this.parent = parent;
      this.uri = `${parent.uri}/${name}`;
    }
    get exists() {
      return this.listUris().length > 0;
    }
    listUris() {
      return [...mockTextByUri.keys()].filter((uri) => uri.startsWith(this.uri));
    }
    create(options) {
      if (!this.parent.exists && !options?.intermediates) throw new Error('parent is missing');
      if (this.exists && !options?.overwrite) throw new Error(`uri=${this.uri}: already exists`);
    }
    write(text) {
      mockTextByUri.set(this.uri, text);
    }
    delete() {
      if (!this.exists) throw new Error(`uri=${this.uri}: does not exist`);
      this.listUris().forEach((uri) => mockTextByUri.delete(uri));
    }
  }
  return { Directory: Entry, File: Entry, Paths: { cache: { uri: 'file:///cache' } } };
});

const FILE = { name: 'diary.csv', text: 'Date' };
const FILE_URI = 'file:///cache/exports/diary.csv';
const exporter = createExpoFileExporter();

beforeEach(() => mockTextByUri.clear());

it('shares the file with the CSV type of each platform', async () => {
  await exporter.shareFile(FILE);

  expect(shareAsync).toHaveBeenCalledWith(FILE_URI, {
    mimeType: 'text/csv',
    UTI: 'public.comma-separated-values-text',
  });
});

it('replaces an earlier export with the same name', async () => {
  await exporter.shareFile(FILE);

  await exporter.shareFile({ ...FILE, text: 'Data' });

  expect([...mockTextByUri]).toEqual([[FILE_URI, 'Data']]);
});

it('removes its exports and no other cached file', async () => {
  mockTextByUri.set('file:///cache/video.mp4', '');
  await exporter.shareFile(FILE);

  await exporter.removeFiles();

  expect([...mockTextByUri.keys()]).toEqual(['file:///cache/video.mp4']);
});

it('resolves removeFiles when nothing was exported', async () => {
  await expect(exporter.removeFiles()).resolves.toBeUndefined();
});
