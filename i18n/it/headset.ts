import type { headset as source } from '../en/headset';

export const headset: typeof source = {};
