import { splitCues } from '@varco/domain/training/cues';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { NumberedList } from '@/components/NumberedList';
import { SurfaceCard } from '@/components/SurfaceCard';

interface CueListProps {
  cues: string;
}

export function CueList({ cues }: CueListProps): ReactElement {
  const { t } = useTranslation();
  const lines = splitCues(cues);

  return (
    <SurfaceCard>
      {lines.length === 0 && (
        <AppText color="textSecondary">{t('exercises.detail.noCues')}</AppText>
      )}
      <NumberedList lines={lines} />
    </SurfaceCard>
  );
}
