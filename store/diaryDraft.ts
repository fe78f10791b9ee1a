import { type DiaryDraft, diaryDraftSchema } from '@varco/domain/training/draft';

import type { PersistedStoreDefinition } from './persistedStore';

/** The workout in progress, or null. */
export const DIARY_DRAFT: PersistedStoreDefinition<DiaryDraft | null> = {
  name: 'diaryDraft',
  version: 1,
  schema: diaryDraftSchema.nullable(),
  defaultValue: null,
};
