import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { TextFieldProps } from '@/components/TextField';

import type { ProgrammeForm } from './useProgrammeForm';

export type ItemPath = `days.${number}.items.${number}`;
type FieldName = 'sets' | 'reps' | 'loadKg' | 'restSec';

export interface ItemFieldOptions {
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

export function useItemField(
  { form, path, exerciseName, onFieldBlur }: ItemFieldOptions,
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
