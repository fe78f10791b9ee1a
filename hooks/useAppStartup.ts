import { useEffect, useState } from 'react';

import { setEmailLocale } from '@/api/auth';
import { createAppRuntime } from '@/sync/appRuntime';
import type { AppServices } from '@/sync/AppServices';
import { createAccountActions } from '@/sync/session/accountActions';
import { createSessionController } from '@/sync/session/sessionController';

import type { AppContextValue } from './AppContext';

/** Creates the app's stores once, and runs the session sync while the caller is mounted. */
export function useAppStartup(services: AppServices, locale: string): AppContextValue {
  const [{ appContext, sessionController }] = useState(() => {
    const runtime = createAppRuntime(services);
    const controller = createSessionController(runtime);
    const accountActions = createAccountActions(runtime, controller);
    return { appContext: { ...runtime, accountActions }, sessionController: controller };
  });

  useEffect(() => setEmailLocale(services.firebase, locale), [services, locale]);

  useEffect(() => {
    const stopSessionSync = sessionController.startSessionSync();
    return () => {
      stopSessionSync();
      appContext.queryClient.clear();
    };
  }, [appContext, sessionController]);

  return appContext;
}
