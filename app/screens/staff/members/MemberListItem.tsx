import type { Member } from '@varco/domain/accounts/member';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListItem } from '@/components/ListItem';
import { MemberPhoto } from '@/components/MemberPhoto';
import { useFormatter } from '@/hooks/useFormatter';

import { MemberStatusChip } from './MemberStatusChip';

interface MemberListItemProps {
  member: Member;
  /** Replaces the status chip or the chevron. */
  trailing?: ReactNode;
  onPress: () => void;
}

/** Most members are active, so only the other statuses get a chip. */
export function MemberListItem({ member, trailing, onPress }: MemberListItemProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { name, photoUrl, cardNumber, birthDate, status } = member;
  const isActive = status === 'active';

  return (
    <ListItem
      title={name}
      subtitle={
        cardNumber === null
          ? t('members.born', { date: formatDate(birthDate) })
          : t('members.card', { cardNumber })
      }
      leading={<MemberPhoto name={name} photoUrl={photoUrl} />}
      trailing={trailing ?? (!isActive && <MemberStatusChip status={status} />)}
      hasChevron={isActive && !trailing}
      onPress={onPress}
    />
  );
}
