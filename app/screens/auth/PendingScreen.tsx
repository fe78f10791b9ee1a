import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DeviceSetupCard } from '@/app/screens/shared/DeviceSetupCard';
import { RegistrationCodeCard } from '@/app/screens/shared/RegistrationCodeCard';
import { IconTile } from '@/components/IconTile';
import { ListGroup } from '@/components/ListGroup';
import { ListItem } from '@/components/ListItem';
import { useMemberSession } from '@/hooks/useMemberSession';

import { ApplicantLayout } from './ApplicantLayout';

export function PendingScreen(): ReactElement {
  const { t } = useTranslation();
  const { centre, member, device } = useMemberSession();

  return (
    <ApplicantLayout
      status={{ label: t('account.pending.status'), tone: 'warning', icon: 'clock-outline' }}
      title={t('account.pending.title')}
      message={t('account.pending.message', { centreName: centre.name })}
    >
      {/* Linking activates the pending device, so the code must identify that phone and no other. */}
      {device?.state === 'pending' ? (
        <RegistrationCodeCard code={member.registrationCode} />
      ) : (
        <DeviceSetupCard />
      )}
      <ListGroup>
        <ListItem
          leading={<IconTile icon="check-bold" tone="success" />}
          title={t('account.accountCreated')}
        />
        <ListItem
          leading={<IconTile icon="card-account-details-outline" />}
          title={t('account.pending.deskStep')}
          subtitle={t('account.pending.deskStepHint')}
        />
        <ListItem
          leading={<IconTile icon="door-open" tone="neutral" />}
          title={t('account.pending.doorStep')}
          titleColor="textMuted"
        />
      </ListGroup>
    </ApplicantLayout>
  );
}
