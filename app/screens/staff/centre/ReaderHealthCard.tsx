import type { ReaderHealth } from '@varco/domain/access/readerHealth';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/ActionButton';
import { AppText } from '@/components/AppText';
import { IconTile } from '@/components/IconTile';
import { ListItem } from '@/components/ListItem';
import { SurfaceCard } from '@/components/SurfaceCard';
import { useFormatter } from '@/hooks/useFormatter';

import { HEALTH_APPEARANCES } from './ReaderHealthChip';

interface ReaderHealthCardProps {
  health: ReaderHealth;
  isIssuingToken: boolean;
  onIssueToken: () => void;
}

export function ReaderHealthCard({
  health: { state, lastPolledAt },
  isIssuingToken,
  onIssueToken,
}: ReaderHealthCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeDateTime } = useFormatter();
  const appearance = HEALTH_APPEARANCES[state];
  const hasToken = state !== 'noToken';

  return (
    <SurfaceCard tone={state === 'current' ? undefined : appearance.tone}>
      <ListItem
        title={t(`centre.health.${state}.label`)}
        subtitle={
          lastPolledAt === null
            ? undefined
            : t('centre.readers.lastPoll', { time: formatRelativeDateTime(lastPolledAt) })
        }
        leading={<IconTile {...appearance} />}
        isPadded={false}
      />
      <AppText color="textSecondary">{t(`centre.health.${state}.message`)}</AppText>
      <ActionButton
        variant={hasToken ? 'secondary' : 'primary'}
        icon="key-variant"
        label={t(hasToken ? 'centre.token.replace' : 'centre.token.issue')}
        isLoading={isIssuingToken}
        onPress={onIssueToken}
      />
    </SurfaceCard>
  );
}
