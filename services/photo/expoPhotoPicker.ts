import {
  CameraType,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerOptions,
  type ImagePickerResult,
} from 'expo-image-picker';

import { encodePhoto, type DeleteFile } from './encodePhoto';
import type { PhotoPicker, PhotoSource } from './PhotoPicker';

const PICKER_OPTIONS: ImagePickerOptions = {
  mediaTypes: ['images'],
  allowsEditing: true,
  aspect: [1, 1],
};

function launchPicker(source: PhotoSource): Promise<ImagePickerResult> {
  return source === 'camera'
    ? launchCameraAsync({ ...PICKER_OPTIONS, cameraType: CameraType.front })
    : launchImageLibraryAsync(PICKER_OPTIONS);
}

/** Both libraries write their results to the cache. `deleteFile` receives each of those copies. */
export function createExpoPhotoPicker(deleteFile: DeleteFile): PhotoPicker {
  return {
    async pickPhoto(source) {
      // The system's library picker needs no permission.
      if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted) {
        return { status: 'permissionDenied' };
      }
      const asset = (await launchPicker(source)).assets?.[0];
      if (!asset) return { status: 'cancelled' };
      try {
        return { status: 'picked', photoUrl: await encodePhoto(asset.uri, deleteFile) };
      } finally {
        deleteFile(asset.uri);
      }
    },
  };
}
