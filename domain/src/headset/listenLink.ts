export const LISTEN_URL = 'varco://listen';

/** Members type the link by hand, so case, a trailing slash and a query are ignored. */
export function isListenUrl(url: string): boolean {
  return (
    url
      .trim()
      .toLowerCase()
      .replace(/\/?([?#].*)?$/, '') === LISTEN_URL
  );
}
