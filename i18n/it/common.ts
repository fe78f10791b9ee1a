import type { common as source } from '../en/common';

export const common: typeof source = {};
