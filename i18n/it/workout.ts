import type { workout as source } from '../en/workout';

export const workout: typeof source = {};
