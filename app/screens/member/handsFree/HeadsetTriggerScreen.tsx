import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ScreenProps } from '@/app/navigation/routes';
import { AppText } from '@/components/AppText';
import { ListGroup } from '@/components/ListGroup';
import { ScreenTitleBar } from '@/components/ScreenTitleBar';
import { ScrollScreen } from '@/components/ScrollScreen';
import { type TriggerOption, useHandsFreeOptions } from '@/hooks/headset/useHandsFreeOptions';

import { AssistantInstructions } from './AssistantInstructions';
import { InstructionCard } from './InstructionCard';
import { MicrophoneDeniedBanner } from './MicrophoneDeniedBanner';
import { TriggerOptionRow } from './TriggerOptionRow';

const TRIGGER_OPTIONS: TriggerOption[] = ['off', 'button', 'assistant'];

export function HeadsetTriggerScreen({ navigation }: ScreenProps<'HeadsetTrigger'>): ReactElement {
  const { t } = useTranslation();
  const { headsetTrigger, isMicrophoneDenied, selectTrigger } = useHandsFreeOptions();
  const title = t('headset.trigger.title');

  return (
    <ScrollScreen header={<ScreenTitleBar title={title} onBack={() => navigation.goBack()} />}>
      <AppText color="textSecondary">{t('headset.trigger.introduction')}</AppText>
      <View role="radiogroup" aria-label={title}>
        <ListGroup>
          {TRIGGER_OPTIONS.map((option) => (
            <TriggerOptionRow
              key={option}
              option={option}
              isSelected={option === headsetTrigger}
              onSelect={selectTrigger}
            />
          ))}
        </ListGroup>
      </View>
      {isMicrophoneDenied && headsetTrigger !== 'off' && <MicrophoneDeniedBanner />}
      {headsetTrigger === 'button' && <InstructionCard topic="button" />}
      {headsetTrigger === 'assistant' && <AssistantInstructions />}
    </ScrollScreen>
  );
}
