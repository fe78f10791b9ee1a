import type { MemberStatus } from '@varco/domain/accounts/member';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '@/components/SegmentedControl';

const FILTER_VALUES = ['all', 'active', 'pending', 'suspended', 'rejected'] as const;

interface MemberStatusFilterProps {
  /** Null selects all statuses. */
  status: MemberStatus | null;
  onChange: (status: MemberStatus | null) => void;
}

export function MemberStatusFilter({ status, onChange }: MemberStatusFilterProps): ReactElement {
  const { t } = useTranslation();

  return (
    <SegmentedControl
      label={t('members.search.filterLabel')}
      options={FILTER_VALUES.map((value) => ({
        value,
        label: t(`members.search.filter.${value}`),
      }))}
      value={status ?? 'all'}
      onChange={(value) => onChange(value === 'all' ? null : value)}
    />
  );
}
