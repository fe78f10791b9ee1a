import type { diary as source } from '../en/diary';

export const diary: typeof source = {};
