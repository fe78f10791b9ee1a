import { useTranslation } from 'react-i18next';

import type { ToastContent } from '@/components/showToast';
import type { EntryOutcome } from '@/services/reader/sendCredential';

import { useFormatter } from '../useFormatter';

/** Returns a function that gives the toast content for an entry's outcome. */
export function useOutcomeToast(): (outcome: EntryOutcome) => ToastContent {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();

  function getToastContent(outcome: EntryOutcome): ToastContent {
    if (outcome.type === 'noReader') {
      return {
        tone: 'warning',
        icon: 'access-point-off',
        title: t('badge.result.noReader'),
        message: t('badge.result.noReaderHint'),
      };
    }
    if (outcome.type === 'failed') {
      return {
        tone: 'danger',
        title: t('badge.result.failed', { reader: outcome.reader.label }),
        message: t(`badge.result.failure.${outcome.failure}`),
      };
    }
    if (outcome.reply.result === 'denied') {
      return {
        tone: 'danger',
        icon: 'close-thick',
        title: t('badge.result.denied'),
        message: t(`badge.result.denialReason.${outcome.reply.reason ?? 'unspecified'}`),
      };
    }
    return {
      tone: 'success',
      title: t('badge.result.granted'),
      message: `${outcome.reader.label}, ${formatTime(Date.now())}`,
    };
  }

  return getToastContent;
}
