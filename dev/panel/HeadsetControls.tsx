import { LISTEN_URL } from '@varco/domain/headset/listenLink';
import type { ReactElement } from 'react';

import { ActionButton } from '@/components/ActionButton';
import { AppText } from '@/components/AppText';
import { SurfaceCard } from '@/components/SurfaceCard';

import type { DevPhone } from '../phone/devPhone';

interface HeadsetControlsProps {
  phone: DevPhone;
  onTrigger: () => void;
}

export function HeadsetControls({ phone, onTrigger }: HeadsetControlsProps): ReactElement {
  function handleButtonPress(): void {
    onTrigger();
    phone.headsetTrigger.pressButton();
  }

  function handleLinkPress(): void {
    onTrigger();
    phone.linkSource.openUrl(LISTEN_URL);
  }

  return (
    <SurfaceCard>
      <ActionButton
        variant="secondary"
        icon="headset"
        label="Press the headset button"
        isDisabled={!phone.headsetTrigger.isCapturing}
        onPress={handleButtonPress}
      />
      <ActionButton
        variant="secondary"
        icon="link-variant"
        label={`Open ${LISTEN_URL}`}
        onPress={handleLinkPress}
      />
      <AppText variant="caption" color="textSecondary">
        Last spoken result: {phone.speechSynthesizer.spokenTexts.at(-1) ?? 'none'}
      </AppText>
    </SurfaceCard>
  );
}
