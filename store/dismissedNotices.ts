import { z } from 'zod';

import type { PersistedStoreDefinition } from './persistedStore';

/** The ids of the lesson notices that the member has dismissed. */
export const DISMISSED_NOTICES: PersistedStoreDefinition<string[]> = {
  name: 'dismissedNotices',
  version: 1,
  schema: z.array(z.string()),
  defaultValue: [],
};
