import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyView } from '@/components/EmptyView';
import { SurfaceCard } from '@/components/SurfaceCard';
import { useSession } from '@/hooks/useSession';

import { ApplicantLayout } from './ApplicantLayout';

export function RejectedScreen(): ReactElement {
  const { t } = useTranslation();
  const { centre } = useSession();

  return (
    <ApplicantLayout
      status={{ label: t('account.rejected.status'), tone: 'danger', icon: 'close-circle-outline' }}
      title={t('account.rejected.title')}
      message={t('account.rejected.message', { centreName: centre.name })}
    >
      <SurfaceCard isPadded={false}>
        <EmptyView
          icon="card-account-details-outline"
          title={t('account.rejected.deskStep')}
          message={t('account.rejected.deskStepHint')}
        />
      </SurfaceCard>
    </ApplicantLayout>
  );
}
