import type { roster as source } from '../en/roster';

export const roster: typeof source = {};
