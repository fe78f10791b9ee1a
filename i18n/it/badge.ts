import type { badge as source } from '../en/badge';

export const badge: typeof source = {};
