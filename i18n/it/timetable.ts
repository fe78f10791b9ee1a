import type { timetable as source } from '../en/timetable';

export const timetable: typeof source = {};
