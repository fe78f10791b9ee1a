import { useNavigation } from '@react-navigation/native';
import type { DiarySet } from '@varco/domain/training/diaryEntry';
import type { ExerciseSession } from '@varco/domain/training/exerciseHistory';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListItem } from '@/components/ListItem';
import { StatusChip } from '@/components/StatusChip';
import { useTrainingFormatter } from '@/hooks/training/useTrainingFormatter';
import { useFormatter } from '@/hooks/useFormatter';
import { spacingScale } from '@/theme';

interface ExerciseSessionItemProps {
  session: ExerciseSession;
  /** Highlighted if it is one of the sets of `session`. */
  bestSet: DiarySet | undefined;
}

export function ExerciseSessionItem({ session, bestSet }: ExerciseSessionItemProps): ReactElement {
  const navigation = useNavigation();
  const { formatRelativeDate } = useFormatter();
  const { formatSet } = useTrainingFormatter();

  return (
    <ListItem
      title={formatRelativeDate(session.date)}
      footer={
        <View style={styles.sets}>
          {session.sets.map((set, index) => (
            <StatusChip
              key={index}
              label={formatSet(set)}
              tone={set === bestSet ? 'warning' : 'neutral'}
              icon={set === bestSet ? 'trophy' : undefined}
            />
          ))}
        </View>
      }
      hasChevron
      onPress={() => navigation.navigate('DiarySummary', { entryId: session.entryId })}
    />
  );
}

const styles = StyleSheet.create({
  sets: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', gap: spacingScale.xs },
});
