import type { Exercise } from '@varco/domain/training/exercise';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ExerciseThumbnail } from '@/app/screens/shared/exercises/ExerciseThumbnail';
import { ActionMenu, type MenuAction } from '@/components/ActionMenu';
import { ListItem } from '@/components/ListItem';
import { SurfaceCard } from '@/components/SurfaceCard';
import type { ItemPath } from '@/hooks/programmes/useItemField';
import type { ProgrammeForm } from '@/hooks/programmes/useProgrammeForm';
import { controlSize, spacingScale } from '@/theme';

import { ProgrammeItemFields } from './ProgrammeItemFields';

interface ProgrammeItemCardProps {
  form: ProgrammeForm;
  path: ItemPath;
  /** Undefined until the library has loaded. */
  exercise: Exercise | undefined;
  actions: MenuAction[];
  onFieldBlur: () => void;
}

export function ProgrammeItemCard({
  form,
  path,
  exercise,
  actions,
  onFieldBlur,
}: ProgrammeItemCardProps): ReactElement {
  const { t } = useTranslation();
  const name = exercise?.name ?? t('training.unknownExercise');

  function formatSubtitle({ muscleGroup, isArchived }: Exercise): string {
    const groupName = t(`exercises.muscleGroups.${muscleGroup}`);
    return isArchived ? `${groupName} · ${t('programmes.item.archived')}` : groupName;
  }

  return (
    <SurfaceCard style={styles.card}>
      <ListItem
        title={name}
        subtitle={exercise && formatSubtitle(exercise)}
        leading={<ExerciseThumbnail exercise={exercise} size={controlSize.touchTarget} />}
        trailing={
          <ActionMenu
            label={t('programmes.item.actions', { name })}
            title={name}
            variant="plain"
            actions={actions}
          />
        }
        isPadded={false}
      />
      <ProgrammeItemFields form={form} path={path} exerciseName={name} onFieldBlur={onFieldBlur} />
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacingScale.sm, paddingVertical: spacingScale.md },
});
