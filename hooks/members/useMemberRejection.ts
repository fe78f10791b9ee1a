import type { Member } from '@varco/domain/accounts/member';
import { useTranslation } from 'react-i18next';

import { type CallableAction, useCallableAction } from '../useCallableAction';

export function useMemberRejection(member: Member): CallableAction {
  const { t } = useTranslation();

  return useCallableAction('setMemberStatus', {
    input: { memberId: member.id, status: 'rejected' },
    confirmation: {
      title: t('members.registrations.rejectTitle'),
      message: t('members.registrations.rejectMessage', { name: member.name }),
      confirmLabel: t('members.registrations.rejectConfirm'),
      isDestructive: true,
    },
    successTitle: t('members.registrations.rejected'),
  });
}
