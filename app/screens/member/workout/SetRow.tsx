import type { SetPath } from '@varco/domain/training/draft';
import type { SetValues } from '@varco/domain/training/exerciseHistory';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { FieldError } from '@/components/FieldError';
import { useSetRow } from '@/hooks/workout/useSetRow';
import { spacingScale } from '@/theme';

import { LastSetCell } from './LastSetCell';
import { SetActionButton } from './SetActionButton';
import { SetInput } from './SetInput';
import { SetRowFill } from './SetRowFill';
import { MAX_TABLE_FONT_SCALE, setTableStyles } from './setTableStyles';

interface SetRowProps extends SetPath {
  exerciseName: string;
  setNumber: number;
  lastSet: SetValues | undefined;
  /** Replaces the checkbox with a remove button. */
  isRemovable: boolean;
}

export const SetRow = memo(function SetRow({
  exerciseName,
  setNumber,
  lastSet,
  isRemovable,
  ...path
}: SetRowProps): ReactElement | null {
  const { t } = useTranslation();
  const row = useSetRow(path);
  if (!row) return null;

  const { set, loadError, repsError } = row;
  const setName = t('workout.set.name', { exerciseName, setNumber });

  return (
    <View>
      <SetRowFill isDone={set.isDone} />
      <View style={setTableStyles.row}>
        <AppText
          aria-hidden
          variant="button"
          isCentered
          isTabular
          maxFontSizeMultiplier={MAX_TABLE_FONT_SCALE}
          style={setTableStyles.numberColumn}
        >
          {setNumber}
        </AppText>
        <LastSetCell setName={setName} lastSet={lastSet} onCopy={row.copyValues} />
        <SetInput
          aria-label={t('workout.set.load', { setName })}
          inputMode="decimal"
          placeholder="0"
          value={set.loadText}
          error={loadError}
          isDone={set.isDone}
          shouldFocus={row.refusedField === 'load'}
          onChangeText={(loadText) => row.changeTexts({ loadText })}
          style={setTableStyles.loadColumn}
        />
        <SetInput
          aria-label={t('workout.set.reps', { setName })}
          inputMode="numeric"
          value={set.repsText}
          error={repsError}
          isDone={set.isDone}
          shouldFocus={row.refusedField === 'reps'}
          onChangeText={(repsText) => row.changeTexts({ repsText })}
          style={setTableStyles.repsColumn}
        />
        {isRemovable ? (
          <SetActionButton
            variant="remove"
            aria-label={t('workout.set.remove', { setName })}
            onPress={() => row.requestRemoval(setName)}
          />
        ) : (
          <SetActionButton
            variant={set.isDone ? 'done' : 'pending'}
            role="checkbox"
            aria-label={setName}
            aria-checked={set.isDone}
            onPress={row.toggleDone}
          />
        )}
      </View>
      {loadError || repsError ? (
        <View style={styles.errors}>
          {loadError && <FieldError message={t('workout.set.loadError', { message: loadError })} />}
          {repsError && <FieldError message={t('workout.set.repsError', { message: repsError })} />}
        </View>
      ) : null}
    </View>
  );
});

const styles = StyleSheet.create({
  errors: { paddingHorizontal: spacingScale.lg, paddingBottom: spacingScale.xs },
});
