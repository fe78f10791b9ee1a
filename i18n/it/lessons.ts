import type { lessons as source } from '../en/lessons';

export const lessons: typeof source = {};
