import type { Exercise } from '@varco/domain/training/exercise';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { ListGroupCell } from '@/components/ListGroupCell';
import { ListItem } from '@/components/ListItem';
import { useScreenScrollProps } from '@/components/useScreenScrollProps';

import {
  ExerciseSearchEmptyView,
  type ExerciseSearchEmptyViewProps,
} from './ExerciseSearchEmptyView';
import { ExerciseThumbnail } from './ExerciseThumbnail';

interface ExerciseResultListProps extends ExerciseSearchEmptyViewProps {
  /** Drawn at the end of every row. */
  trailing: ReactElement;
  onSelect: (exercise: Exercise) => void;
}

export function ExerciseResultList({
  search,
  emptyView,
  trailing,
  onSelect,
}: ExerciseResultListProps): ReactElement {
  const { t } = useTranslation();
  const scrollProps = useScreenScrollProps({ hasFooter: false });
  const exercises = search.data ?? [];

  return (
    <FlatList
      // Remounting resets the scroll offset, so that new results show from their first row.
      key={JSON.stringify(search.criteria)}
      {...scrollProps}
      data={exercises}
      renderItem={({ item: exercise, index }) => (
        <ListGroupCell index={index} rowCount={exercises.length}>
          <ListItem
            title={exercise.name}
            subtitle={t(`exercises.muscleGroups.${exercise.muscleGroup}`)}
            leading={<ExerciseThumbnail exercise={exercise} />}
            trailing={trailing}
            onPress={() => onSelect(exercise)}
          />
        </ListGroupCell>
      )}
      keyboardDismissMode="on-drag"
      ListEmptyComponent={<ExerciseSearchEmptyView search={search} emptyView={emptyView} />}
    />
  );
}
