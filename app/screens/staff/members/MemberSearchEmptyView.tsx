import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LoadFailureView } from '@/app/screens/shared/LoadFailureView';
import { EmptyView } from '@/components/EmptyView';
import { ListPlaceholder } from '@/components/ListPlaceholder';
import type { MemberSearch } from '@/hooks/members/useMemberSearch';

interface MemberSearchEmptyViewProps {
  search: MemberSearch;
  onClearStatus?: () => void;
}

export function MemberSearchEmptyView({
  search,
  onClearStatus,
}: MemberSearchEmptyViewProps): ReactElement {
  const { t } = useTranslation();

  if (search.isLoading) return <ListPlaceholder rowCount={6} leadingShape="circle" />;
  if (search.error !== null) {
    return <LoadFailureView error={search.error} onRetry={() => void search.retryQuery()} />;
  }
  if (onClearStatus) {
    return (
      <EmptyView
        icon="account-filter-outline"
        title={t('members.search.noResultsTitle')}
        message={t('members.search.noResultsInStatusMessage')}
        action={{
          label: t('members.search.showAllStatuses'),
          variant: 'secondary',
          onPress: onClearStatus,
        }}
      />
    );
  }
  if (search.hasTerms) {
    return (
      <EmptyView
        icon="account-search-outline"
        title={t('members.search.noResultsTitle')}
        message={t('members.search.noResultsMessage')}
      />
    );
  }
  return (
    <EmptyView
      icon="account-group-outline"
      title={t('members.search.emptyTitle')}
      message={t('members.search.emptyMessage')}
    />
  );
}
