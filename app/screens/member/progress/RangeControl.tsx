import { RANGE_MONTH_COUNTS, type RangeMonthCount } from '@varco/domain/progress/progressRange';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '@/components/SegmentedControl';

export interface RangeControlProps {
  monthCount: RangeMonthCount;
  onRangeChange: (monthCount: RangeMonthCount) => void;
}

export function RangeControl({ monthCount, onRangeChange }: RangeControlProps): ReactElement {
  const { t } = useTranslation();
  const options = RANGE_MONTH_COUNTS.map((value) => ({
    value,
    label: t('progress.rangeOption', { monthCount: value }),
  }));

  return (
    <SegmentedControl
      label={t('progress.range')}
      options={options}
      value={monthCount}
      onChange={onRangeChange}
    />
  );
}
