import type { MemberStatus } from '@varco/domain/accounts/member';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusChip, type StatusChipProps } from '@/components/StatusChip';

const APPEARANCE_BY_STATUS: Record<MemberStatus, Pick<StatusChipProps, 'tone' | 'icon'>> = {
  pending: { tone: 'warning', icon: 'clock' },
  active: { tone: 'success', icon: 'check-circle' },
  suspended: { tone: 'danger', icon: 'pause-circle' },
  rejected: { tone: 'neutral', icon: 'close-circle' },
};

interface MemberStatusChipProps {
  status: MemberStatus;
}

export function MemberStatusChip({ status }: MemberStatusChipProps): ReactElement {
  const { t } = useTranslation();

  return <StatusChip label={t(`members.status.${status}`)} {...APPEARANCE_BY_STATUS[status]} />;
}
