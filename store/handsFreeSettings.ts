import { z } from 'zod';

import type { PersistedStoreDefinition } from './persistedStore';

const handsFreeSettingsSchema = z.object({
  isVoiceEnabled: z.boolean(),
  headsetTrigger: z.enum(['off', 'button', 'assistant']),
});

export type HandsFreeSettings = z.infer<typeof handsFreeSettingsSchema>;

export const HANDS_FREE_SETTINGS: PersistedStoreDefinition<HandsFreeSettings> = {
  name: 'handsFreeSettings',
  version: 1,
  schema: handsFreeSettingsSchema,
  defaultValue: { isVoiceEnabled: false, headsetTrigger: 'off' },
};
