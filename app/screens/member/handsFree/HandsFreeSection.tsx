import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionItem } from '@/components/ActionItem';
import { IconTile } from '@/components/IconTile';
import { ListGroup } from '@/components/ListGroup';
import { ListItem } from '@/components/ListItem';
import { SectionTitle } from '@/components/SectionTitle';
import { ToggleSwitch } from '@/components/ToggleSwitch';
import { useHandsFreeOptions } from '@/hooks/headset/useHandsFreeOptions';
import { useVoiceLocale } from '@/hooks/voice/useVoiceLocale';

import { MicrophoneDeniedBanner } from './MicrophoneDeniedBanner';

export function HandsFreeSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isVoiceEnabled, headsetTrigger, isMicrophoneDenied, setVoiceEnabled } =
    useHandsFreeOptions();
  const { examplePhrases } = useVoiceLocale();
  const isMicrophoneRequired = isVoiceEnabled || headsetTrigger !== 'off';

  return (
    <>
      <SectionTitle title={t('headset.sectionTitle')} />
      <ListGroup>
        <ListItem
          title={t('headset.voice.title')}
          subtitle={t('voice.commandHint', examplePhrases)}
          leading={<IconTile icon={isMicrophoneDenied ? 'microphone-off' : 'microphone'} />}
          trailing={
            <ToggleSwitch
              label={t('headset.voice.title')}
              value={isVoiceEnabled}
              onValueChange={setVoiceEnabled}
            />
          }
        />
        <ActionItem
          title={t('headset.trigger.title')}
          subtitle={t(`headset.trigger.${headsetTrigger}.title`)}
          icon="headset"
          tone="purple"
          onPress={() => navigation.navigate('HeadsetTrigger')}
        />
      </ListGroup>
      {isMicrophoneDenied && isMicrophoneRequired && <MicrophoneDeniedBanner />}
    </>
  );
}
