import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { LoadFailureView } from '@/app/screens/shared/LoadFailureView';
import { QueryErrorBanner } from '@/app/screens/shared/QueryErrorBanner';
import { ListScreen } from '@/components/ListScreen';
import { ScreenTitleBar } from '@/components/ScreenTitleBar';
import { SearchField } from '@/components/SearchField';
import { SectionTitle } from '@/components/SectionTitle';
import type { CardNumberDrafts } from '@/hooks/members/useCardLinkForm';
import { type RegistrationRow, useRegistrations } from '@/hooks/members/useRegistrations';
import { useSession } from '@/hooks/useSession';
import { spacingScale } from '@/theme';

import { CardLinkForm } from './CardLinkForm';
import { DeviceRequestCard } from './DeviceRequestCard';
import { RegistrationCard } from './RegistrationCard';
import { RegistrationsEmptyView } from './RegistrationsEmptyView';

export function RegistrationsScreen(): ReactElement {
  const { t } = useTranslation();
  const { centre } = useSession();
  const [searchText, setSearchText] = useState('');
  const [expandedMemberId, setExpandedMemberId] = useState<string | null>(null);
  const [drafts] = useState<CardNumberDrafts>(() => new Map());
  const { rows, pendingCount, isLoading, error, retryQuery } = useRegistrations(searchText);
  const overline =
    pendingCount === undefined
      ? centre.name
      : t('members.registrations.pendingCount', { count: pendingCount });

  function handleSearchChange(text: string): void {
    setSearchText(text);
    // An expanded card that re-entered the results would take the focus from the search field.
    setExpandedMemberId(null);
  }

  function renderRow(row: RegistrationRow): ReactElement {
    if (row.kind === 'title') return <SectionTitle title={t(`members.registrations.${row.id}`)} />;
    if (row.kind === 'device') return <DeviceRequestCard {...row.request} />;

    const isExpanded = row.id === expandedMemberId;
    return (
      <RegistrationCard
        member={row.member}
        isExpanded={isExpanded}
        onToggle={() => setExpandedMemberId(isExpanded ? null : row.id)}
      >
        <CardLinkForm member={row.member} drafts={drafts} />
      </RegistrationCard>
    );
  }

  const hasLoadFailed = pendingCount === undefined && rows.length === 0 && error !== null;

  return (
    <ListScreen
      header={
        <>
          <ScreenTitleBar title={t('members.registrations.title')} overline={overline} />
          <SearchField
            placeholder={t('members.registrations.searchLabel')}
            value={searchText}
            onChangeText={handleSearchChange}
          />
          {!hasLoadFailed && <QueryErrorBanner error={error} onRetry={retryQuery} />}
        </>
      }
      contentStyle={styles.content}
      data={rows}
      renderItem={({ item }) => renderRow(item)}
      // On Android, clipping a row that the keyboard covers removes the focus from its field.
      removeClippedSubviews={false}
      ListEmptyComponent={
        hasLoadFailed ? (
          <LoadFailureView error={error} onRetry={retryQuery} />
        ) : (
          <RegistrationsEmptyView isLoading={isLoading} pendingCount={pendingCount} />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: spacingScale.md },
});
