import { useNavigation } from '@react-navigation/native';
import type { MemberStatus } from '@varco/domain/accounts/member';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ScreenTitleBar } from '@/components/ScreenTitleBar';
import { SearchField } from '@/components/SearchField';
import { useMemberSearch } from '@/hooks/members/useMemberSearch';
import { useSession } from '@/hooks/useSession';

import { MemberResultList } from './MemberResultList';
import { MemberStatusFilter } from './MemberStatusFilter';

export function MemberSearchScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { centre } = useSession();
  const [searchText, setSearchText] = useState('');
  const [status, setStatus] = useState<MemberStatus | null>(null);
  const search = useMemberSearch(searchText, status);

  return (
    <MemberResultList
      header={
        <>
          <ScreenTitleBar title={t('members.search.title')} overline={centre.name} />
          <SearchField
            placeholder={t('members.search.searchLabel')}
            value={searchText}
            onChangeText={setSearchText}
          />
          <MemberStatusFilter status={status} onChange={setStatus} />
        </>
      }
      search={search}
      onSelectMember={(member) => navigation.navigate('MemberRecord', { memberId: member.id })}
      onClearStatus={status === null ? undefined : () => setStatus(null)}
    />
  );
}
