import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyView } from '@/components/EmptyView';
import { ListPlaceholder } from '@/components/ListPlaceholder';

interface RegistrationsEmptyViewProps {
  isLoading: boolean;
  pendingCount: number | undefined;
}

/** Renders nothing after a failed load, which must not look like an empty list. */
export function RegistrationsEmptyView({
  isLoading,
  pendingCount,
}: RegistrationsEmptyViewProps): ReactElement | null {
  const { t } = useTranslation();

  if (isLoading) return <ListPlaceholder leadingShape="circle" />;
  if (pendingCount === undefined) return null;
  if (pendingCount === 0) {
    return (
      <EmptyView
        icon="account-check-outline"
        tone="success"
        title={t('members.registrations.emptyTitle')}
        message={t('members.registrations.emptyMessage')}
      />
    );
  }
  return (
    <EmptyView
      icon="account-search-outline"
      title={t('members.registrations.noResultsTitle')}
      message={t('members.registrations.noResultsMessage')}
    />
  );
}
