import type { ReaderHealth } from '@varco/domain/access/readerHealth';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusChip, type StatusChipProps } from '@/components/StatusChip';

export const HEALTH_APPEARANCES = {
  noToken: { tone: 'warning', icon: 'key-alert' },
  neverPolled: { tone: 'info', icon: 'timer-sand' },
  stale: { tone: 'danger', icon: 'alert' },
  current: { tone: 'success', icon: 'check-circle' },
} satisfies Record<ReaderHealth['state'], Omit<StatusChipProps, 'label'>>;

export function ReaderHealthChip({ state }: Pick<ReaderHealth, 'state'>): ReactElement {
  const { t } = useTranslation();
  return <StatusChip label={t(`centre.health.${state}.label`)} {...HEALTH_APPEARANCES[state]} />;
}
