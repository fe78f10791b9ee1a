import type { Member, MemberStatus } from '@varco/domain/accounts/member';
import { useTranslation } from 'react-i18next';

import type { MenuAction } from '@/components/ActionMenu';

import { type CallableAction, useCallableAction } from '../useCallableAction';

/** The one change that `setMemberStatus` allows from each status. */
const CHANGE_BY_STATUS = {
  pending: { name: 'reject', nextStatus: 'rejected', icon: 'close-circle-outline', tone: 'danger' },
  rejected: { name: 'undoRejection', nextStatus: 'pending', icon: 'undo-variant', tone: 'neutral' },
  active: {
    name: 'suspend',
    nextStatus: 'suspended',
    icon: 'pause-circle-outline',
    tone: 'danger',
  },
  suspended: {
    name: 'reinstate',
    nextStatus: 'active',
    icon: 'play-circle-outline',
    tone: 'success',
  },
} as const satisfies Record<MemberStatus, unknown>;

type MemberStatusChange = CallableAction & Omit<MenuAction, 'onSelect'>;

export function useMemberStatusChange(member: Member): MemberStatusChange {
  const { t } = useTranslation();
  const { name, nextStatus, icon, tone } = CHANGE_BY_STATUS[member.status];
  const label = t(`members.statusChange.${name}.label`);
  const action = useCallableAction('setMemberStatus', {
    input: { memberId: member.id, status: nextStatus },
    confirmation: {
      title: t(`members.statusChange.${name}.title`),
      message: t(`members.statusChange.${name}.message`, { name: member.name }),
      confirmLabel: label,
      isDestructive: tone === 'danger',
    },
    successTitle: t(`members.statusChange.${name}.success`),
  });

  return { ...action, label, icon, tone };
}
