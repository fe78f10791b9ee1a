import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ScreenTitleBar } from '@/components/ScreenTitleBar';
import { SearchField } from '@/components/SearchField';
import { useMemberSearch } from '@/hooks/members/useMemberSearch';

import { MemberResultList, type MemberResultListProps } from './MemberResultList';

interface MemberPickerProps extends Pick<
  MemberResultListProps,
  'onSelectMember' | 'renderTrailing'
> {
  title: string;
  subtitle?: string;
  onBack: () => void;
}

/**
 * A whole screen on which staff search for a member and select one. It lists every status, so that
 * a suspended member shows as suspended instead of missing.
 */
export function MemberPicker({
  title,
  subtitle,
  onBack,
  ...listProps
}: MemberPickerProps): ReactElement {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const search = useMemberSearch(searchText, null);

  return (
    <MemberResultList
      header={
        <>
          <ScreenTitleBar title={title} subtitle={subtitle} onBack={onBack} />
          <SearchField
            placeholder={t('members.search.searchLabel')}
            value={searchText}
            onChangeText={setSearchText}
          />
        </>
      }
      search={search}
      {...listProps}
    />
  );
}
