import type { devices as source } from '../en/devices';

export const devices: typeof source = {};
