import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/ActionButton';
import { IconTile } from '@/components/IconTile';
import { ListItem } from '@/components/ListItem';
import { SurfaceCard } from '@/components/SurfaceCard';
import type { ButtonActivation } from '@/hooks/headset/useButtonActivation';
import { useFormatter } from '@/hooks/useFormatter';

import { MicrophoneDeniedBanner } from './MicrophoneDeniedBanner';

export function HeadsetButtonStatus({
  deadline,
  isMicrophoneDenied,
  activateButton,
  deactivateButton,
}: ButtonActivation): ReactElement {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  if (isMicrophoneDenied) return <MicrophoneDeniedBanner />;

  const isActive = deadline !== null;
  const action = isActive ? 'stop' : 'start';
  const subtitle = isActive
    ? t('headset.status.activeHint', { time: formatTime(deadline) })
    : t('headset.status.inactiveHint');

  return (
    <SurfaceCard isPadded={false} tone={isActive ? 'purple' : undefined}>
      <ListItem
        title={t(isActive ? 'headset.status.active' : 'headset.status.inactive')}
        subtitle={subtitle}
        leading={<IconTile icon="headset" tone={isActive ? 'purple' : 'neutral'} />}
        trailing={
          <ActionButton
            variant="secondary"
            size="compact"
            label={t(`headset.status.${action}`)}
            accessibilityLabel={t(`headset.status.${action}Label`)}
            onPress={isActive ? deactivateButton : activateButton}
          />
        }
      />
    </SurfaceCard>
  );
}
