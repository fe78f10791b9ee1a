import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryErrorBanner } from '@/app/screens/shared/QueryErrorBanner';
import { IconTile } from '@/components/IconTile';
import { ListGroup } from '@/components/ListGroup';
import { ListItem } from '@/components/ListItem';
import { ListPlaceholder } from '@/components/ListPlaceholder';
import type { ExerciseHistory } from '@/hooks/exercises/useExerciseHistory';

import { PersonalBestCard } from './PersonalBestCard';

interface ExerciseHistorySummaryProps {
  history: ExerciseHistory;
}

/** The personal best, or the reason that there is none to show. */
export function ExerciseHistorySummary({ history }: ExerciseHistorySummaryProps): ReactElement {
  const { t } = useTranslation();

  if (history.isLoading) return <ListPlaceholder rowCount={1} />;
  if (!history.hasFullHistory) {
    return <QueryErrorBanner error={history.error} onRetry={() => void history.refreshRecords()} />;
  }
  if (history.personalBest) return <PersonalBestCard {...history.personalBest} />;
  return (
    <ListGroup>
      <ListItem
        leading={<IconTile icon="trophy-outline" tone="neutral" />}
        title={t('exercises.detail.noHistoryTitle')}
        subtitle={t('exercises.detail.noHistoryMessage')}
      />
    </ListGroup>
  );
}
