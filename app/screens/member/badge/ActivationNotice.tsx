import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RegistrationCodeCard } from '@/app/screens/shared/RegistrationCodeCard';
import { IconTile } from '@/components/IconTile';
import { ListItem } from '@/components/ListItem';
import { SurfaceCard } from '@/components/SurfaceCard';
import { useMemberSession } from '@/hooks/useMemberSession';

/** Compact, so that the code is visible without scrolling on a small phone. */
export function ActivationNotice(): ReactElement {
  const { t } = useTranslation();
  const { member } = useMemberSession();

  return (
    <>
      <SurfaceCard>
        <ListItem
          isPadded={false}
          leading={<IconTile icon="timer-sand" tone="warning" />}
          title={t('badge.availability.activationPending.title')}
          subtitle={t('badge.availability.activationPending.message')}
        />
      </SurfaceCard>
      <RegistrationCodeCard code={member.registrationCode} />
    </>
  );
}
