import { DAY_MS } from '@varco/domain/common/calendar';
import { STARTER_THUMBNAIL_NAMES, STARTER_VIDEO_NAMES } from '@varco/domain/training/mediaUrl';

import type { HttpRequest, HttpResponse } from '../common/http';

const ALLOWED_METHODS = ['GET', 'HEAD'];
const FILE_NAMES = new Set([...STARTER_VIDEO_NAMES, ...STARTER_THUMBNAIL_NAMES]);
const CACHE_MAX_AGE_MS = 30 * DAY_MS;

/** Needs no sign-in: the starter files are the same for every centre and hold no personal data. */
export function handleGetExerciseMedia(
  mediaDirectory: string,
  request: HttpRequest,
  response: HttpResponse,
): void {
  if (!ALLOWED_METHODS.includes(request.method)) {
    response.set('Allow', ALLOWED_METHODS.join(', '));
    response.status(405).json({ error: `method=${request.method}: expected GET or HEAD` });
    return;
  }

  const fileName = request.path.slice(1);
  if (!FILE_NAMES.has(fileName)) {
    response.status(404).json({ error: `path=${request.path}: not a starter media file` });
    return;
  }

  // Express answers range and conditional requests.
  response.sendFile(fileName, { root: mediaDirectory, maxAge: CACHE_MAX_AGE_MS });
}
