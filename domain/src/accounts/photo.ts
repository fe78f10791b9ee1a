import { z } from 'zod';

export const PHOTO_SIZE_PX = 192;
export const MAX_PHOTO_URL_LENGTH = 24 * 1024;

/** A JPEG data URI. It is stored in the member document, so the project needs no file storage. */
export const photoUrlSchema = z
  .string()
  .max(MAX_PHOTO_URL_LENGTH, { abort: true })
  .regex(/^data:image\/jpeg;base64,\/9j\/[A-Za-z0-9+/]+={0,2}$/);
