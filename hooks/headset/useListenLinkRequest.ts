import { isListenUrl } from '@varco/domain/headset/listenLink';
import { createContext, useEffect, useState } from 'react';

import { useServices } from '../useServices';

interface ListenRequest {
  markHandled: () => void;
}

/** Holds a request from when the listen link is opened until Badge handles it. */
export const ListenRequestContext = createContext<ListenRequest | null>(null);

/**
 * Must stay mounted for the life of the app, so that the launch URL is read once. A link that
 * arrives while `isMember` is false is dropped, and a later sign-in does not replay it.
 */
export function useListenLinkRequest(isMember: boolean): ListenRequest | null {
  const { linkSource } = useServices();
  const [request, setRequest] = useState<ListenRequest | null>(null);
  if (request && !isMember) setRequest(null);

  useEffect(() => {
    function handleUrl(url: string | null): void {
      if (url !== null && isListenUrl(url)) setRequest({ markHandled: () => setRequest(null) });
    }
    void linkSource.getInitialUrl().then(handleUrl);
    return linkSource.addUrlListener(handleUrl);
  }, [linkSource]);

  return request;
}
