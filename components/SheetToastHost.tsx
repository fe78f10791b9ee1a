import { type ReactElement, use, useEffect, useRef } from 'react';
import type { ToastShowParams } from 'react-native-toast-message';

import { ToastHost } from './ToastHost';
import { RootToastHostContext } from './ToastProvider';

/**
 * Shows toasts over a sheet, whose modal covers the app's own `ToastHost`. A toast that is still
 * visible on unmount moves to the host below, so a result outlives the sheet that produced it.
 */
export function SheetToastHost(): ReactElement {
  const visibleToast = useRef<ToastShowParams>(undefined);
  const rootHost = use(RootToastHostContext);

  useEffect(() => {
    rootHost?.suspendRootHost();
    return () => rootHost?.resumeRootHost(visibleToast.current);
  }, [rootHost]);

  function handleShow(toast?: ToastShowParams): void {
    visibleToast.current = toast;
  }

  function handleHide(): void {
    visibleToast.current = undefined;
  }

  return <ToastHost position="top" onShow={handleShow} onHide={handleHide} />;
}
