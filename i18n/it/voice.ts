import type { voice as source } from '../en/voice';

export const voice: typeof source = {};
