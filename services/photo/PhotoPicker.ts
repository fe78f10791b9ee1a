export type PhotoSource = 'library' | 'camera';

export type PhotoResult =
  /** `photoUrl` satisfies `photoUrlSchema`. */
  { status: 'picked'; photoUrl: string } | { status: 'cancelled' | 'permissionDenied' };

export interface PhotoPicker {
  /** Rejects when the image cannot be read or encoded. */
  pickPhoto: (source: PhotoSource) => Promise<PhotoResult>;
}
