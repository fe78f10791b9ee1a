import type { centre as source } from '../en/centre';

export const centre: typeof source = {};
