import { File } from 'expo-file-system';

export function deleteCachedFile(uri: string): void {
  new File(uri).delete();
}
