import type { exercises as source } from '../en/exercises';

export const exercises: typeof source = {};
