import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FieldError } from '@/components/FieldError';
import { TextField, type TextFieldProps } from '@/components/TextField';
import type { ProgrammeForm } from '@/hooks/programmes/useProgrammeForm';
import { spacingScale } from '@/theme';

export type ItemPath = `days.${number}.items.${number}`;
type FieldName = 'sets' | 'reps' | 'loadKg' | 'restSec';

interface ProgrammeItemFieldsProps {
  form: ProgrammeForm;
  path: ItemPath;
  exerciseName: string;
  onFieldBlur: () => void;
}

interface ItemField {
  inputProps: TextFieldProps;
  /** Names the field, because the fields are too narrow to show a message under each. */
  errorMessage: string | undefined;
}

function useItemField(
  { form, path, exerciseName, onFieldBlur }: ProgrammeItemFieldsProps,
  fieldName: FieldName,
  nextFieldName?: FieldName,
): ItemField {
  const { t } = useTranslation();
  const name = `${path}.${fieldName}` as const;
  const { field, fieldState } = useController({ control: form.control, name });
  const fullLabel = t(`programmes.fields.${fieldName}.name`);

  function handleChangeText(text: string): void {
    field.onChange(text);
    // The form validates the new text on blur.
    if (fieldState.invalid) form.clearErrors(name);
  }

  function handleBlur(): void {
    field.onBlur();
    onFieldBlur();
  }

  return {
    errorMessage: fieldState.error && `${fullLabel}: ${fieldState.error.message}`,
    inputProps: {
      ref: field.ref,
      label: t(`programmes.fields.${fieldName}.label`),
      'aria-label': `${fullLabel}, ${exerciseName}`,
      accessibilityHint: fieldState.error?.message,
      value: field.value,
      isInvalid: fieldState.invalid,
      selectTextOnFocus: true,
      autoComplete: 'off',
      returnKeyType: nextFieldName ? 'next' : 'done',
      submitBehavior: nextFieldName ? 'submit' : 'blurAndSubmit',
      onChangeText: handleChangeText,
      onBlur: handleBlur,
      onSubmitEditing: nextFieldName && (() => form.setFocus(`${path}.${nextFieldName}`)),
    },
  };
}

export function ProgrammeItemFields(props: ProgrammeItemFieldsProps): ReactElement {
  const sets = useItemField(props, 'sets', 'reps');
  const reps = useItemField(props, 'reps', 'loadKg');
  const load = useItemField(props, 'loadKg', 'restSec');
  const rest = useItemField(props, 'restSec');

  return (
    <>
      <View style={styles.fields}>
        <View style={styles.pair}>
          <TextField {...sets.inputProps} keyboardType="number-pad" style={styles.field} />
          <TextField
            {...reps.inputProps}
            keyboardType="numbers-and-punctuation"
            autoCapitalize="none"
            autoCorrect={false}
            style={[styles.field, styles.repsField]}
          />
        </View>
        <View style={styles.pair}>
          <TextField
            {...load.inputProps}
            keyboardType="decimal-pad"
            placeholder="–"
            style={styles.field}
          />
          <TextField {...rest.inputProps} keyboardType="number-pad" style={styles.field} />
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
});
