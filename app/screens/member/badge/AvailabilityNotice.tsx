import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyView } from '@/components/EmptyView';
import { SurfaceCard } from '@/components/SurfaceCard';
import { useMemberSession } from '@/hooks/useMemberSession';

import { RegistrationCodeCard } from '../../shared/RegistrationCodeCard';

const AVAILABILITY_ICONS = {
  activationPending: 'timer-sand',
  memberSuspended: 'pause-circle-outline',
} as const;

interface AvailabilityNoticeProps {
  availability: keyof typeof AVAILABILITY_ICONS;
}

export function AvailabilityNotice({ availability }: AvailabilityNoticeProps): ReactElement {
  const { t } = useTranslation();
  const { member } = useMemberSession();

  return (
    <>
      <SurfaceCard isPadded={false}>
        <EmptyView
          icon={AVAILABILITY_ICONS[availability]}
          tone="warning"
          title={t(`badge.availability.${availability}.title`)}
          message={t(`badge.availability.${availability}.message`)}
        />
      </SurfaceCard>
      {availability === 'activationPending' && (
        <RegistrationCodeCard code={member.registrationCode} />
      )}
    </>
  );
}
