import { MAX_PHOTO_URL_LENGTH } from '@varco/domain/accounts/photo';
import { ImageManipulator } from 'expo-image-manipulator';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

import { createExpoPhotoPicker } from './expoPhotoPicker';

jest.mock('expo-image-picker', () => ({
  CameraType: { front: 'front' },
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const SMALL_JPEG = { uri: 'file:///small.jpg', base64: '/9j/AAAA' };
const OVERSIZED_JPEG = { uri: 'file:///large.jpg', base64: 'A'.repeat(MAX_PHOTO_URL_LENGTH) };
const PICKED_RESULT = { status: 'picked', photoUrl: 'data:image/jpeg;base64,/9j/AAAA' };

function createPickerFixture({ width = 400, height = 400 } = {}) {
  const image = {
    width,
    height,
    saveAsync: jest.fn().mockResolvedValue(SMALL_JPEG),
    release: jest.fn(),
  };
  const context = {
    crop: jest.fn().mockReturnThis(),
    resize: jest.fn().mockReturnThis(),
    renderAsync: jest.fn().mockResolvedValue(image),
    release: jest.fn(),
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri: 'file:///library.heic' }] });
  launchCameraAsync.mockResolvedValue({ assets: [{ uri: 'file:///camera.jpg' }] });
  const deleteFile = jest.fn();
  return { image, context, deleteFile, ...createExpoPhotoPicker(deleteFile) };
}

it.each([
  [4001, 3000, { originX: 500, originY: 0, width: 3000, height: 3000 }],
  [100, 300, { originX: 0, originY: 100, width: 100, height: 100 }],
])('crops a %i × %i image to its centred square', async (width, height, expectedArea) => {
  const { pickPhoto, context } = createPickerFixture({ width, height });

  await pickPhoto('library');

  expect(context.crop).toHaveBeenCalledWith(expectedArea);
});

it('encodes a 192 px JPEG', async () => {
  const { pickPhoto, context, image } = createPickerFixture();

  await pickPhoto('library');

  expect(context.resize).toHaveBeenCalledWith({ width: 192, height: 192 });
  expect(image.saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.8, base64: true });
});

it('lowers the quality until the data URI fits the limit', async () => {
  const { pickPhoto, image } = createPickerFixture();
  image.saveAsync.mockImplementation(async ({ compress }) =>
    compress > 0.4 ? OVERSIZED_JPEG : SMALL_JPEG,
  );

  expect(await pickPhoto('library')).toEqual(PICKED_RESULT);
});

it('deletes every cached copy of the photo', async () => {
  const { pickPhoto, image, deleteFile } = createPickerFixture();
  image.saveAsync.mockResolvedValueOnce(OVERSIZED_JPEG);

  await pickPhoto('library');

  expect(deleteFile.mock.calls.flat()).toEqual([
    OVERSIZED_JPEG.uri,
    SMALL_JPEG.uri,
    'file:///library.heic',
  ]);
});

it('deletes the picked copy of an image that cannot be decoded', async () => {
  const { pickPhoto, context, deleteFile } = createPickerFixture();
  context.renderAsync.mockRejectedValue(new Error('decoding failed'));

  await expect(pickPhoto('library')).rejects.toThrow('decoding failed');

  expect(deleteFile).toHaveBeenCalledWith('file:///library.heic');
});

it('reports a cancelled picker', async () => {
  const { pickPhoto } = createPickerFixture();
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await pickPhoto('library')).toEqual({ status: 'cancelled' });
});

it('uses the camera once its permission is granted', async () => {
  requestCameraPermissionsAsync.mockResolvedValue({ granted: true });

  await createPickerFixture().pickPhoto('camera');

  expect(ImageManipulator.manipulate).toHaveBeenLastCalledWith('file:///camera.jpg');
});

it('reports a denied camera permission', async () => {
  requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await createPickerFixture().pickPhoto('camera')).toEqual({ status: 'permissionDenied' });
});
