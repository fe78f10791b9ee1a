import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { QueryErrorBanner } from '@/app/screens/shared/QueryErrorBanner';
import { ListScreen } from '@/components/ListScreen';
import { ScreenTitleBar } from '@/components/ScreenTitleBar';
import { SearchField } from '@/components/SearchField';
import { SectionTitle } from '@/components/SectionTitle';
import type { CardNumberDrafts } from '@/hooks/members/useCardLinkForm';
import { useRegistrations } from '@/hooks/members/useRegistrations';
import { useSession } from '@/hooks/useSession';
import { spacingScale } from '@/theme';

import { SignOutButton } from '../SignOutButton';
import { CardLinkForm } from './CardLinkForm';
import { RegistrationCard } from './RegistrationCard';
import { RegistrationsEmptyView } from './RegistrationsEmptyView';

export function RegistrationsScreen(): ReactElement {
  const { t } = useTranslation();
  const { centre } = useSession();
  const [searchText, setSearchText] = useState('');
  const [expandedMemberId, setExpandedMemberId] = useState<string | null>(null);
  const [drafts] = useState<CardNumberDrafts>(() => new Map());
  const { matchingMembers, pendingCount, isLoading, error, retryQuery } =
    useRegistrations(searchText);
  const overline =
    pendingCount === undefined
      ? centre.name
      : t('members.registrations.pendingCount', { count: pendingCount });

  function handleSearchChange(text: string): void {
    setSearchText(text);
    // An expanded card that re-entered the results would take the focus from the search field.
    setExpandedMemberId(null);
  }

  return (
    <ListScreen
      header={
        <>
          <ScreenTitleBar
            title={t('members.registrations.title')}
            overline={overline}
            actions={<SignOutButton />}
          />
          <SearchField
            placeholder={t('members.registrations.searchLabel')}
            value={searchText}
            onChangeText={handleSearchChange}
          />
          <QueryErrorBanner error={error} onRetry={retryQuery} />
        </>
      }
      contentStyle={styles.content}
      data={matchingMembers}
      renderItem={({ item: member }) => (
        <RegistrationCard
          member={member}
          isExpanded={member.id === expandedMemberId}
          onToggle={() => setExpandedMemberId(member.id === expandedMemberId ? null : member.id)}
        >
          <CardLinkForm member={member} drafts={drafts} />
        </RegistrationCard>
      )}
      // On Android, clipping a row that the keyboard covers removes the focus from its field.
      removeClippedSubviews={false}
      ListHeaderComponent={
        matchingMembers.length > 0 ? (
          <SectionTitle title={t('members.registrations.newMembers')} />
        ) : null
      }
      ListEmptyComponent={
        <RegistrationsEmptyView isLoading={isLoading} pendingCount={pendingCount} />
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: spacingScale.md },
});
