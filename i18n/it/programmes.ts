import type { programmes as source } from '../en/programmes';

export const programmes: typeof source = {};
