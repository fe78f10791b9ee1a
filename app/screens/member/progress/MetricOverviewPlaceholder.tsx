import { METRICS } from '@varco/domain/progress/metricSeries';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LoadingPlaceholder } from '@/components/LoadingPlaceholder';
import { controlSize, cornerRadius } from '@/theme';

import { tileStyles } from './tileStyles';

export function MetricOverviewPlaceholder(): ReactElement {
  const { t } = useTranslation();

  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={tileStyles.grid}>
      <LoadingPlaceholder height={controlSize.touchTarget} borderRadius={cornerRadius.field} />
      {METRICS.map((metric) => (
        <View key={metric} style={tileStyles.cell}>
          <LoadingPlaceholder height={76} borderRadius={cornerRadius.card} />
        </View>
      ))}
      <LoadingPlaceholder height={220} borderRadius={cornerRadius.card} />
    </View>
  );
}
