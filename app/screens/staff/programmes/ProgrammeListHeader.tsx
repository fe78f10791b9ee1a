import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ActionItem } from '@/components/ActionItem';
import { ListGroup } from '@/components/ListGroup';
import { SegmentedControl } from '@/components/SegmentedControl';
import { spacingScale } from '@/theme';

interface ProgrammeListHeaderProps {
  isActive: boolean;
  onChange: (isActive: boolean) => void;
}

/** The link to the exercise library, and the filter between active and ended programmes. */
export function ProgrammeListHeader({
  isActive,
  onChange,
}: ProgrammeListHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <View style={styles.header}>
      <ListGroup>
        <ActionItem
          title={t('exercises.library.title')}
          subtitle={t('programmes.list.libraryHint')}
          icon="dumbbell"
          tone="accent"
          onPress={() => navigation.navigate('ExerciseLibrary')}
        />
      </ListGroup>
      <SegmentedControl
        label={t('programmes.list.filterLabel')}
        options={[
          { value: 'active', label: t('programmes.list.active') },
          { value: 'ended', label: t('programmes.list.ended') },
        ]}
        value={isActive ? 'active' : 'ended'}
        onChange={(value) => onChange(value === 'active')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacingScale.md, marginBottom: spacingScale.md },
});
