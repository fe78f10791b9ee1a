import type { progress as source } from '../en/progress';

export const progress: typeof source = {};
