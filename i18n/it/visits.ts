import type { visits as source } from '../en/visits';

export const visits: typeof source = {};
