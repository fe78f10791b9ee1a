import { type ReactElement, useState } from 'react';
import { Platform, StyleSheet, TextInput } from 'react-native';

import { ActionButton } from '@/components/ActionButton';
import { AppText } from '@/components/AppText';
import { SurfaceCard } from '@/components/SurfaceCard';
import { controlSize, cornerRadius, palette, spacingScale, textStyles } from '@/theme';

import type { DevPhone } from '../phone/devPhone';
import { SettingControl } from './SettingControl';

interface SpeechControlsProps {
  phone: DevPhone;
  onSpeak: () => void;
}

export function SpeechControls({ phone, onSpeak }: SpeechControlsProps): ReactElement {
  const [phrase, setPhrase] = useState('open the door');

  function handleSpeak(): void {
    void phone.speechRecognizer.speakPhrase(phrase);
    onSpeak();
  }

  return (
    <SurfaceCard>
      <AppText variant="label" color="textSecondary">
        Phrase, spoken when the app next listens
      </AppText>
      {/* Not a `TextField`, which needs the providers inside `App`. */}
      <TextInput
        aria-label="Phrase"
        autoCapitalize="none"
        value={phrase}
        onChangeText={setPhrase}
        onSubmitEditing={handleSpeak}
        style={styles.input}
      />
      <ActionButton
        variant="secondary"
        icon="microphone"
        label="Speak phrase"
        onPress={handleSpeak}
      />
      <SettingControl phone={phone} name="microphonePermission" />
      <SettingControl phone={phone} name="recognitionFailure" />
      {Platform.OS !== 'web' && <SettingControl phone={phone} name="hasRealAudio" />}
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  input: {
    ...textStyles.body,
    minHeight: controlSize.touchTarget,
    paddingHorizontal: spacingScale.md,
    borderRadius: cornerRadius.tile,
    backgroundColor: palette.raised,
    color: palette.textPrimary,
  },
});
