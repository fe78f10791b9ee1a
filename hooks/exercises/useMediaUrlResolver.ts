import { resolveMediaUrl } from '@/api/exerciseMedia';

import { useServices } from '../useServices';

/** Returns a function that makes an exercise's `videoUrl` or `thumbnailUrl` absolute. */
export function useMediaUrlResolver(): (mediaUrl: string) => string {
  const { firebase } = useServices();
  return (mediaUrl) => resolveMediaUrl(firebase, mediaUrl);
}
