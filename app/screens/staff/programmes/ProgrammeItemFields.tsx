import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FieldError } from '@/components/FieldError';
import { TextField } from '@/components/TextField';
import { useIsLargeText } from '@/components/useIsLargeText';
import { useItemField, type ItemFieldOptions } from '@/hooks/programmes/useItemField';
import { spacingScale } from '@/theme';

export function ProgrammeItemFields(props: ItemFieldOptions): ReactElement {
  const isLargeText = useIsLargeText();
  const sets = useItemField(props, 'sets', 'reps');
  const reps = useItemField(props, 'reps', 'loadKg');
  const load = useItemField(props, 'loadKg', 'restSec');
  const rest = useItemField(props, 'restSec');

  return (
    <>
      <View style={styles.fields}>
        <View style={[styles.pair, isLargeText && styles.fullWidth]}>
          <TextField {...sets.inputProps} inputMode="numeric" style={styles.field} />
          <TextField
            {...reps.inputProps}
            keyboardType="numbers-and-punctuation"
            autoCapitalize="none"
            autoCorrect={false}
            style={[styles.field, styles.repsField]}
          />
        </View>
        <View style={[styles.pair, isLargeText && styles.fullWidth]}>
          <TextField
            {...load.inputProps}
            inputMode="decimal"
            placeholder="–"
            style={styles.field}
          />
          <TextField {...rest.inputProps} inputMode="numeric" style={styles.field} />
        </View>
      </View>
      {[sets, reps, load, rest].map(
        ({ errorMessage }) =>
          errorMessage && <FieldError key={errorMessage} message={errorMessage} />,
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // The pairs wrap onto two rows where one row would clip `12/10/8` or `102.5`.
  fields: { flexDirection: 'row', flexWrap: 'wrap', gap: spacingScale.sm },
  pair: {
    flexGrow: 1,
    flexBasis: 148,
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: spacingScale.sm,
  },
  field: { flex: 1 },
  repsField: { minWidth: 88 },
  fullWidth: { flexBasis: '100%' },
});
