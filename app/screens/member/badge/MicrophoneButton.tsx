import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/IconButton';
import { useConfirmDialog } from '@/components/useConfirmDialog';
import { useHandsFreeSettings } from '@/hooks/voice/useHandsFreeSettings';
import { useVoiceLocale } from '@/hooks/voice/useVoiceLocale';

interface MicrophoneButtonProps {
  onListen: () => void;
}

/** With voice activation off, offers to turn it on before calling `onListen`. */
export function MicrophoneButton({ onListen }: MicrophoneButtonProps): ReactElement {
  const { t } = useTranslation();
  const { settings, updateSettings } = useHandsFreeSettings();
  const { examplePhrases } = useVoiceLocale();
  const requestConfirmation = useConfirmDialog();

  async function handlePress(): Promise<void> {
    if (!settings.isVoiceEnabled) {
      const isConfirmed = await requestConfirmation({
        title: t('voice.activation.title'),
        message: t('voice.activation.message', examplePhrases),
        confirmLabel: t('voice.activation.confirm'),
        cancelLabel: t('voice.activation.decline'),
      });
      if (!isConfirmed) return;
      updateSettings({ isVoiceEnabled: true });
    }
    onListen();
  }

  return (
    <IconButton icon="microphone" label={t('voice.button')} onPress={() => void handlePress()} />
  );
}
