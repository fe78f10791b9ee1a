import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { palette, type Tone } from '@/theme';

import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { ListItem, type ListItemProps } from './ListItem';

interface ActionItemProps extends Pick<
  ListItemProps,
  'title' | 'titleColor' | 'subtitle' | 'footer'
> {
  icon: IconName;
  tone?: Tone;
  isLoading?: boolean;
  onPress: () => void;
}

/** A row with an icon and a chevron that opens a screen or starts an action. */
export function ActionItem({
  icon,
  tone = 'neutral',
  isLoading = false,
  onPress,
  ...itemProps
}: ActionItemProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ListItem
      {...itemProps}
      leading={<IconTile icon={icon} tone={tone} />}
      trailing={
        isLoading && (
          <ActivityIndicator aria-label={t('common.loading')} color={palette.textMuted} />
        )
      }
      hasChevron={!isLoading}
      onPress={isLoading ? undefined : onPress}
    />
  );
}
