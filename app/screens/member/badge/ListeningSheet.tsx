import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { ActionButton } from '@/components/ActionButton';
import { AppText } from '@/components/AppText';
import { BottomSheet } from '@/components/BottomSheet';
import type { VoiceControl } from '@/hooks/voice/useVoiceCommand';
import { useVoiceLocale } from '@/hooks/voice/useVoiceLocale';
import { spacingScale } from '@/theme';

import { VolumeWaveform } from './VolumeWaveform';

interface ListeningSheetProps {
  voice: VoiceControl;
}

export function ListeningSheet({ voice }: ListeningSheetProps): ReactElement {
  const { t } = useTranslation();
  const { examplePhrases } = useVoiceLocale();
  const { isMicrophoneOn, inputStore, cancelListening } = voice;
  const transcript = useStore(inputStore, (input) => input.transcript);

  return (
    <BottomSheet
      isVisible={isMicrophoneOn}
      title={t('voice.sheetTitle')}
      isTitleHidden
      onClose={cancelListening}
    >
      <VolumeWaveform inputStore={inputStore} />
      {/* Not a live region: the microphone would pick up the screen reader. */}
      <View style={styles.text}>
        <AppText variant="headline" isCentered numberOfLines={3}>
          {transcript ? t('voice.transcript', { transcript }) : t('voice.listening')}
        </AppText>
        <AppText variant="caption" color="textSecondary" isCentered>
          {t('voice.commandHint', examplePhrases)}
        </AppText>
      </View>
      <ActionButton variant="secondary" label={t('common.cancel')} onPress={cancelListening} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  text: { gap: spacingScale.xs, marginTop: spacingScale.xs, marginBottom: spacingScale.sm },
});
