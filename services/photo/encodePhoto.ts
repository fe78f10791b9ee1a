import { MAX_PHOTO_URL_LENGTH, PHOTO_SIZE_PX } from '@varco/domain/accounts/photo';
import {
  ImageManipulator,
  SaveFormat,
  type ActionCrop,
  type ImageRef,
} from 'expo-image-manipulator';

/** Tried in order. Most photos fit at the first; the last fits even random noise. */
const JPEG_QUALITIES = [0.8, 0.6, 0.4, 0.2, 0];

export type DeleteFile = (uri: string) => void;

function getCenteredSquare({ width, height }: ImageRef): ActionCrop['crop'] {
  const size = Math.min(width, height);
  const originX = Math.floor((width - size) / 2);
  const originY = Math.floor((height - size) / 2);
  return { originX, originY, width: size, height: size };
}

/** Crops again because the system's editor can return an image that is not square. */
async function renderSquareImage(uri: string): Promise<ImageRef> {
  const context = ImageManipulator.manipulate(uri);
  try {
    // The picker's own dimensions can be 0, so they are read from the decoded image.
    const sourceImage = await context.renderAsync();
    const cropArea = getCenteredSquare(sourceImage);
    sourceImage.release();
    context.crop(cropArea).resize({ width: PHOTO_SIZE_PX, height: PHOTO_SIZE_PX });
    return await context.renderAsync();
  } finally {
    context.release();
  }
}

/** Returns the image at `uri` as a square JPEG data URI, at the best quality that fits the limit. */
export async function encodePhoto(uri: string, deleteFile: DeleteFile): Promise<string> {
  const image = await renderSquareImage(uri);
  try {
    for (const compress of JPEG_QUALITIES) {
      const jpeg = await image.saveAsync({ format: SaveFormat.JPEG, compress, base64: true });
      deleteFile(jpeg.uri);
      const photoUrl = `data:image/jpeg;base64,${jpeg.base64}`;
      if (photoUrl.length <= MAX_PHOTO_URL_LENGTH) return photoUrl;
    }
    throw new RangeError(`photoUrl.length exceeds ${MAX_PHOTO_URL_LENGTH} at every JPEG quality`);
  } finally {
    image.release();
  }
}
