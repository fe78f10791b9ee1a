import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Switch } from 'react-native';

import { IconTile } from '@/components/IconTile';
import { ListGroup } from '@/components/ListGroup';
import { ListItem } from '@/components/ListItem';
import { SectionTitle } from '@/components/SectionTitle';
import { useHandsFreeOptions } from '@/hooks/headset/useHandsFreeOptions';
import { useVoiceLocale } from '@/hooks/voice/useVoiceLocale';
import { palette, spacingScale } from '@/theme';

import { MicrophoneDeniedBanner } from './MicrophoneDeniedBanner';

const TRACK_COLORS = { false: palette.borderStrong, true: palette.accent };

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
            <Switch
              aria-label={t('headset.voice.title')}
              value={isVoiceEnabled}
              onValueChange={setVoiceEnabled}
              trackColor={TRACK_COLORS}
              thumbColor={palette.textPrimary}
              hitSlop={spacingScale.md}
            />
          }
        />
        <ListItem
          title={t('headset.trigger.title')}
          subtitle={t(`headset.trigger.${headsetTrigger}.title`)}
          leading={<IconTile icon="headset" tone="purple" />}
          hasChevron
          onPress={() => navigation.navigate('HeadsetTrigger')}
        />
      </ListGroup>
      {isMicrophoneDenied && isMicrophoneRequired && <MicrophoneDeniedBanner />}
    </>
  );
}
