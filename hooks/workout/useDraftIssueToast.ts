import { MAX_LONG_TEXT_LENGTH } from '@varco/domain/common/fields';
import { MAX_SET_COUNT } from '@varco/domain/training/diaryEntry';
import type { DraftIssue } from '@varco/domain/training/draftParsing';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/showToast';

const LIMITS = { maxSetCount: MAX_SET_COUNT, maxNoteLength: MAX_LONG_TEXT_LENGTH };

export function useDraftIssueToast(): (code: DraftIssue['code']) => void {
  const { t } = useTranslation();
  return (code) => showToast({ tone: 'danger', title: t(`workout.issues.${code}`, LIMITS) });
}
