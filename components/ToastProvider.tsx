import {
  createContext,
  type ReactElement,
  type ReactNode,
  useEffect,
  useMemo,
  useState,
} from 'react';
import Toast, { type ToastShowParams } from 'react-native-toast-message';

import { ToastHost } from './ToastHost';

interface RootToastHostControl {
  suspendRootHost: () => void;
  /** `visibleToast` is the toast that the closing sheet was showing. */
  resumeRootHost: (visibleToast: ToastShowParams | undefined) => void;
  /** `height` includes the safe-area inset, and is 0 when the focused screen has no footer. */
  setFooterHeight: (height: number) => void;
}

export const RootToastHostContext = createContext<RootToastHostControl | null>(null);

interface ToastProviderProps {
  children: ReactNode;
}

/**
 * Mounts the app's toast host, except while a sheet has its own. The library sends a toast to the
 * host that rendered last, which could otherwise be the one behind the sheet.
 */
export function ToastProvider({ children }: ToastProviderProps): ReactElement {
  const [sheetCount, setSheetCount] = useState(0);
  const [footerHeight, setFooterHeight] = useState(0);
  const [transferredToast, setTransferredToast] = useState<ToastShowParams>();

  const control = useMemo<RootToastHostControl>(
    () => ({
      suspendRootHost: () => setSheetCount((count) => count + 1),
      resumeRootHost: (visibleToast) => {
        setSheetCount((count) => count - 1);
        setTransferredToast(visibleToast);
      },
      setFooterHeight,
    }),
    [],
  );

  useEffect(() => {
    if (transferredToast) Toast.show(transferredToast);
  }, [transferredToast]);

  return (
    <RootToastHostContext value={control}>
      {children}
      {sheetCount === 0 && <ToastHost footerHeight={footerHeight} />}
    </RootToastHostContext>
  );
}
