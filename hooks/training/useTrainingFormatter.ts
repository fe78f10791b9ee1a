import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { createTrainingFormatter, type TrainingFormatter } from '@/i18n/createTrainingFormatter';

export function useTrainingFormatter(): TrainingFormatter {
  const { t, i18n } = useTranslation();
  const locale = i18n.language;
  return useMemo(() => createTrainingFormatter(t, locale), [t, locale]);
}
