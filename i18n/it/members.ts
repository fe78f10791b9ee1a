import type { members as source } from '../en/members';

export const members: typeof source = {};
