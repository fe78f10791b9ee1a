import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import type { IconName } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { ListItem } from '@/components/ListItem';
import type { CallableAction } from '@/hooks/useCallableAction';
import { palette } from '@/theme';

interface DeviceActionItemProps {
  title: string;
  subtitle?: string;
  icon: IconName;
  tone: 'accent' | 'danger';
  action: CallableAction;
}

export function DeviceActionItem({
  icon,
  tone,
  action: { runAction, isPending },
  ...textProps
}: DeviceActionItemProps): ReactElement {
  const { t } = useTranslation();

  return (
    <ListItem
      {...textProps}
      titleColor={tone}
      leading={<IconTile icon={icon} tone={tone} />}
      trailing={
        isPending && <ActivityIndicator aria-label={t('common.loading')} color={palette[tone]} />
      }
      hasChevron={!isPending}
      onPress={isPending ? undefined : runAction}
    />
  );
}
