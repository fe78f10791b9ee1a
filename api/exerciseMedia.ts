import type { FirebaseClients } from './firebaseClients';

/** `mediaUrl` is an exercise's `videoUrl` or `thumbnailUrl`: an https URL or a starter file name. */
export function resolveMediaUrl(
  { functionsUrl }: Pick<FirebaseClients, 'functionsUrl'>,
  mediaUrl: string,
): string {
  return mediaUrl.startsWith('https://')
    ? mediaUrl
    : `${functionsUrl}/getExerciseMedia/${mediaUrl}`;
}
