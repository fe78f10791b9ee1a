import type { Member } from '@varco/domain/accounts/member';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionMenu, type MenuAction } from '@/components/ActionMenu';
import { useMemberStatusChange } from '@/hooks/members/useMemberStatusChange';

import { CardCorrectionSheet } from './CardCorrectionSheet';

interface MemberActionMenuProps {
  member: Member;
}

export function MemberActionMenu({ member }: MemberActionMenuProps): ReactElement {
  const { t } = useTranslation();
  const [isCorrectingCard, setIsCorrectingCard] = useState(false);
  const { label, icon, tone, runAction, isPending } = useMemberStatusChange(member);
  const statusAction: MenuAction = { label, icon, tone, onSelect: runAction };
  const cardAction: MenuAction = {
    label: t('members.cardCorrection.title'),
    icon: 'card-account-details-outline',
    onSelect: () => setIsCorrectingCard(true),
  };

  return (
    <>
      <ActionMenu
        label={t('members.record.actions')}
        title={member.name}
        actions={member.cardNumber === null ? [statusAction] : [cardAction, statusAction]}
        isPending={isPending}
      />
      {isCorrectingCard && (
        <CardCorrectionSheet member={member} onHidden={() => setIsCorrectingCard(false)} />
      )}
    </>
  );
}
