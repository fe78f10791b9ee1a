import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FeedbackPressable } from '@/components/FeedbackPressable';
import { Icon, type IconName } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { ListItem } from '@/components/ListItem';
import type { TriggerOption } from '@/hooks/headset/useHandsFreeOptions';
import type { Tone } from '@/theme';

const OPTION_TILES: Record<TriggerOption, { icon: IconName; tone: Tone }> = {
  off: { icon: 'headset-off', tone: 'neutral' },
  button: { icon: 'play-pause', tone: 'purple' },
  assistant: { icon: 'account-voice', tone: 'info' },
};

interface TriggerOptionRowProps {
  option: TriggerOption;
  isSelected: boolean;
  onSelect: (option: TriggerOption) => void;
}

export function TriggerOptionRow({
  option,
  isSelected,
  onSelect,
}: TriggerOptionRowProps): ReactElement {
  const { t } = useTranslation();

  return (
    <FeedbackPressable role="radio" aria-checked={isSelected} onPress={() => onSelect(option)}>
      <ListItem
        title={t(`headset.trigger.${option}.title`)}
        subtitle={t(`headset.trigger.${option}.description`)}
        leading={<IconTile {...OPTION_TILES[option]} />}
        trailing={
          <Icon
            name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
            color={isSelected ? 'accent' : 'textMuted'}
            size={24}
          />
        }
      />
    </FeedbackPressable>
  );
}
