import type { AppServices } from '@/sync/AppServices';

import { useAppContext } from './AppContext';

export function useServices(): AppServices {
  return useAppContext().services;
}
