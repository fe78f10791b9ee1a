import { getFunctionUrl } from '@/dev/emulators';

export function requestAccessList(token: string, cursor?: string) {
  const url = new URL(getFunctionUrl('getAccessList'));
  if (cursor !== undefined) url.searchParams.set('cursor', cursor);
  return fetch(url, { headers: { Authorization: `Bearer ${token}` } });
}
