import type { AttendanceState } from '@varco/domain/lessons/roster';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusChip, type StatusChipProps } from '@/components/StatusChip';

const APPEARANCE_BY_STATE: Record<AttendanceState, Pick<StatusChipProps, 'tone' | 'icon'>> = {
  booked: { tone: 'info' },
  attended: { tone: 'success', icon: 'check-circle' },
  noShow: { tone: 'warning', icon: 'close-circle' },
};

interface AttendanceChipProps {
  state: AttendanceState;
}

export function AttendanceChip({ state }: AttendanceChipProps): ReactElement {
  const { t } = useTranslation();

  return <StatusChip label={t(`roster.state.${state}`)} {...APPEARANCE_BY_STATE[state]} />;
}
