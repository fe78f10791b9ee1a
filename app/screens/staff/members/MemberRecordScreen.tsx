import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/routes';
import { LoadFailureView } from '@/app/screens/shared/LoadFailureView';
import { QueryErrorBanner } from '@/app/screens/shared/QueryErrorBanner';
import { EmptyView } from '@/components/EmptyView';
import { ListPlaceholder } from '@/components/ListPlaceholder';
import { ScreenTitleBar } from '@/components/ScreenTitleBar';
import { ScrollScreen } from '@/components/ScrollScreen';
import { useMemberRecord } from '@/hooks/members/useMemberRecord';

import { MemberProgramme } from '../programmes/MemberProgramme';
import { MemberActionMenu } from './MemberActionMenu';
import { MemberDevices } from './MemberDevices';
import { MemberPresences } from './MemberPresences';
import { MemberSummary, MemberSummaryPlaceholder } from './MemberSummary';

export function MemberRecordScreen({
  navigation,
  route,
}: ScreenProps<'MemberRecord'>): ReactElement {
  const { t } = useTranslation();
  const { memberId } = route.params;
  const { member, devices, programme, presences, isLoading, error, retryQuery } =
    useMemberRecord(memberId);

  return (
    <ScrollScreen
      header={
        <>
          <ScreenTitleBar
            title={t('members.record.title')}
            onBack={() => navigation.goBack()}
            actions={member && <MemberActionMenu member={member} />}
          />
          {member !== undefined && <QueryErrorBanner error={error} onRetry={retryQuery} />}
        </>
      }
    >
      {member === undefined && error !== null && (
        <LoadFailureView error={error} onRetry={retryQuery} />
      )}
      {member === null && (
        <EmptyView
          icon="account-off-outline"
          tone="neutral"
          title={t('members.record.notFoundTitle')}
          message={t('members.record.notFoundMessage')}
        />
      )}
      {member && (
        <>
          <MemberSummary member={member} />
          {devices && <MemberDevices member={member} devices={devices} />}
          {programme !== undefined && <MemberProgramme member={member} programme={programme} />}
          {presences && <MemberPresences presences={presences} />}
        </>
      )}
      {isLoading && member === undefined && <MemberSummaryPlaceholder />}
      {isLoading && <ListPlaceholder />}
    </ScrollScreen>
  );
}
