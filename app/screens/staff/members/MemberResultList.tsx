import type { Member } from '@varco/domain/accounts/member';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, FlatList, StyleSheet } from 'react-native';

import { QueryErrorBanner } from '@/app/screens/shared/QueryErrorBanner';
import { ListGroupCell } from '@/components/ListGroupCell';
import { ScreenFrame } from '@/components/ScreenFrame';
import { useScreenScrollProps } from '@/components/useScreenScrollProps';
import type { MemberSearch } from '@/hooks/members/useMemberSearch';
import { palette, spacingScale } from '@/theme';

import { MemberListItem } from './MemberListItem';
import { MemberSearchEmptyView } from './MemberSearchEmptyView';

export interface MemberResultListProps {
  /** The title bar and the controls that set the criteria of `search`. */
  header: ReactNode;
  search: MemberSearch;
  onSelectMember: (member: Member) => void;
  /** Draws the end of a row. Return null for the default. */
  renderTrailing?: (member: Member) => ReactElement | null;
  /** Pass it while the user has a status filter on; an empty result then offers to remove it. */
  onClearStatus?: () => void;
}

/** The body of any screen that picks a member: paged results and all their states. */
export function MemberResultList({
  header,
  search,
  onSelectMember,
  renderTrailing,
  onClearStatus,
}: MemberResultListProps): ReactElement {
  const { t } = useTranslation();
  const { members, isLoading, hasNextPage, error } = search;
  const hasStaleRows = isLoading && members.length > 0;
  const isSpinnerVisible = hasStaleRows || (hasNextPage && error === null);
  const scrollProps = useScreenScrollProps({
    onRefresh: search.retryQuery,
    contentStyle: hasStaleRows && styles.stale,
    hasFooter: false,
  });

  return (
    <ScreenFrame
      header={
        <>
          {header}
          {members.length > 0 && (
            <QueryErrorBanner error={error} onRetry={() => void search.retryQuery()} />
          )}
        </>
      }
    >
      <FlatList
        // Remounting resets the scroll offset, so that new results show from their first row.
        key={search.criteriaKey}
        {...scrollProps}
        testID="member-results"
        data={members}
        renderItem={({ item: member, index }) => (
          <ListGroupCell index={index} rowCount={members.length}>
            <MemberListItem
              member={member}
              trailing={renderTrailing?.(member)}
              onPress={() => onSelectMember(member)}
            />
          </ListGroupCell>
        )}
        keyboardDismissMode="on-drag"
        onEndReached={() => void search.loadNextPage()}
        onEndReachedThreshold={0.5}
        ListEmptyComponent={<MemberSearchEmptyView search={search} onClearStatus={onClearStatus} />}
        ListFooterComponent={
          isSpinnerVisible ? (
            <ActivityIndicator
              aria-label={t('common.loading')}
              color={palette.accent}
              style={styles.spinner}
            />
          ) : null
        }
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  stale: { opacity: 0.6 },
  spinner: { marginTop: spacingScale.xl },
});
