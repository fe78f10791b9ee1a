import { SECOND_MS } from '@varco/domain/common/calendar';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import type { ReaderScanner } from '@/services/reader/readerScanner';

import { useErrorToast } from '../useErrorToast';
import { useServices } from '../useServices';
import type { VoiceControl } from '../voice/useVoiceCommand';
import type { CommandSource, HeadsetState } from './useHeadsetState';

/** In the background iOS reports a reader once per scan, and a signal expires after 5 s. */
const IOS_RESCAN_INTERVAL_MS = 3 * SECOND_MS;

export interface CommandContext {
  voice: VoiceControl;
  scanner: ReaderScanner;
  isEntryAvailable: boolean;
}

/** Returns a function that listens for one command with method `headset` and speaks its result. */
export function useHeadsetCommand(
  { commandSource, setCommandSource }: HeadsetState,
  { voice, scanner, isEntryAvailable }: CommandContext,
): (source: CommandSource) => Promise<void> {
  const { t, i18n } = useTranslation();
  const { headsetTrigger, speechSynthesizer } = useServices();
  const showErrorToast = useErrorToast();

  useEffect(() => {
    if (commandSource !== 'button' || Platform.OS !== 'ios') return undefined;
    const timer = setInterval(() => scanner.restartScan(), IOS_RESCAN_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [commandSource, scanner]);

  return async (source) => {
    if (commandSource !== null || voice.isListening) return;
    const resumeCapture = headsetTrigger.suspendCapture();
    setCommandSource(source);
    try {
      if (source === 'button') scanner.restartScan();
      const text = isEntryAvailable
        ? (await voice.startListening('headset')).text
        : t('headset.entryUnavailable');
      if (text !== null) await speechSynthesizer.speakText(text, i18n.language);
    } catch (error) {
      showErrorToast(error);
    }
    setCommandSource(null);
    resumeCapture();
  };
}
