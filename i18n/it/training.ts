import type { training as source } from '../en/training';

export const training: typeof source = {};
