import { useTranslation } from 'react-i18next';

import { getToastText, showToast, type ToastContent } from '@/components/showToast';
import type { ListeningResult } from '@/services/speech/listenForCommand';
import type { RecognitionFailure } from '@/services/speech/SpeechRecognizer';

import type { EntryControl } from '../badge/useEntryRequest';
import { useIsConnected } from '../useIsConnected';
import { useVoiceLocale } from './useVoiceLocale';

export type ListeningMethod = 'voice' | 'headset';

export interface ListeningReport {
  outcome: 'granted' | 'notGranted' | 'unrecognized' | 'silence' | 'failed' | 'cancelled';
  /** What the toast said, or null when there was none. */
  text: string | null;
}

export const CANCELLED_REPORT: ListeningReport = { outcome: 'cancelled', text: null };

type HandleResult = (result: ListeningResult, method: ListeningMethod) => Promise<ListeningReport>;

/** Returns a function that requests entry for a command, and explains any other result. */
export function useListeningReport(requestEntry: EntryControl['requestEntry']): HandleResult {
  const { t } = useTranslation();
  const { examplePhrases } = useVoiceLocale();
  const isConnected = useIsConnected();

  function showWarning(
    outcome: ListeningReport['outcome'],
    content: Omit<ToastContent, 'tone'>,
  ): ListeningReport {
    showToast({ tone: 'warning', ...content });
    return { outcome, text: getToastText(content) };
  }

  function showFailure(failure: RecognitionFailure): ListeningReport {
    // Offline, iOS reports an unavailable recognizer and Android a missing language.
    const cause = isConnected || failure === 'permissionDenied' ? failure : 'network';
    return showWarning('failed', {
      icon: cause === 'network' ? 'cloud-off-outline' : 'microphone-off',
      title: t(`voice.failure.${cause}.title`),
      message: t(`voice.failure.${cause}.message`),
    });
  }

  return async (result, method) => {
    switch (result.type) {
      case 'cancelled':
        return CANCELLED_REPORT;
      case 'failed':
        return showFailure(result.failure);
      case 'silence':
      case 'unrecognized':
        return showWarning(result.type, {
          icon: 'microphone-question',
          title: t(`voice.${result.type}`),
          message: t('voice.commandHint', examplePhrases),
        });
      case 'command': {
        const preferredKind = result.command === 'clockIn' ? 'clock' : undefined;
        const entry = await requestEntry({ method, preferredKind });
        if (entry === null) return CANCELLED_REPORT;
        return { outcome: entry.isGranted ? 'granted' : 'notGranted', text: entry.text };
      }
    }
  };
}
