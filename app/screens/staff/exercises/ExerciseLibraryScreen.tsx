import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/routes';
import { ExerciseFilters } from '@/app/screens/shared/exercises/ExerciseFilters';
import { ExerciseResultList } from '@/app/screens/shared/exercises/ExerciseResultList';
import { QueryErrorBanner } from '@/app/screens/shared/QueryErrorBanner';
import { EmptyView } from '@/components/EmptyView';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { ScreenFrame } from '@/components/ScreenFrame';
import { ScreenTitleBar } from '@/components/ScreenTitleBar';
import { SegmentedControl } from '@/components/SegmentedControl';
import { useExerciseSearch } from '@/hooks/exercises/useExerciseSearch';

const SEGMENTS = ['inUse', 'archived'] as const;

export function ExerciseLibraryScreen({
  navigation,
}: ScreenProps<'ExerciseLibrary'>): ReactElement {
  const { t } = useTranslation();
  const [segment, setSegment] = useState<(typeof SEGMENTS)[number]>('inUse');
  const isArchived = segment === 'archived';
  const search = useExerciseSearch({ isArchived });
  const addAction = {
    icon: 'plus',
    label: t('exercises.library.add'),
    onPress: () => navigation.navigate('ExerciseEditor', {}),
  } as const;

  const emptyView = isArchived ? (
    <EmptyView
      icon="archive-outline"
      title={t('exercises.library.noArchivedTitle')}
      message={t('exercises.library.noArchivedMessage')}
    />
  ) : (
    <EmptyView
      icon="dumbbell"
      title={t('exercises.library.emptyTitle')}
      message={t('exercises.library.emptyMessage')}
      action={addAction}
    />
  );

  return (
    <ScreenFrame
      header={
        <>
          <ScreenTitleBar
            title={t('exercises.library.title')}
            onBack={() => navigation.goBack()}
            actions={<IconButton variant="primary" {...addAction} />}
          />
          <SegmentedControl
            label={t('exercises.library.stateFilter')}
            options={SEGMENTS.map((value) => ({ value, label: t(`exercises.library.${value}`) }))}
            value={segment}
            onChange={setSegment}
          />
          <ExerciseFilters search={search} />
          {search.data && <QueryErrorBanner error={search.error} onRetry={search.retryQuery} />}
        </>
      }
    >
      <ExerciseResultList
        search={search}
        emptyView={emptyView}
        trailing={<Icon name="chevron-right" color="textMuted" />}
        onSelect={(exercise) => navigation.navigate('ExerciseEditor', { exercise })}
      />
    </ScreenFrame>
  );
}
