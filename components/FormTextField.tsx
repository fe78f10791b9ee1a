import type { ReactElement } from 'react';
import { type Control, Controller, type FieldPath, type FieldValues } from 'react-hook-form';

import { TextField, type TextFieldProps } from './TextField';

interface FormTextFieldProps<Input extends FieldValues, Output> extends Omit<
  TextFieldProps,
  'value' | 'onChangeText' | 'onBlur' | 'ref'
> {
  control: Control<Input, unknown, Output>;
  name: FieldPath<Input>;
  /** Fields to validate again when this one changes. */
  dependentFields?: FieldPath<Input>[];
}

/** A `TextField` bound to a form. Move the focus to it with the form's `setFocus(name)`. */
export function FormTextField<Input extends FieldValues, Output>({
  control,
  name,
  dependentFields,
  ...fieldProps
}: FormTextFieldProps<Input, Output>): ReactElement {
  return (
    <Controller
      control={control}
      name={name}
      rules={{ deps: dependentFields }}
      render={({ field, fieldState }) => (
        <TextField
          ref={field.ref}
          value={field.value}
          onChangeText={field.onChange}
          onBlur={field.onBlur}
          error={fieldState.error?.message}
          {...fieldProps}
        />
      )}
    />
  );
}
