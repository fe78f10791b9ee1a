import type { ReactElement } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { TextInputProps } from 'react-native';

import { FormTextField } from '@/components/FormTextField';

interface EmailFieldProps<Input extends FieldValues, Output> extends Pick<
  TextInputProps,
  'autoFocus' | 'returnKeyType' | 'submitBehavior' | 'onSubmitEditing'
> {
  control: Control<Input, unknown, Output>;
  name: FieldPath<Input>;
}

export function EmailField<Input extends FieldValues, Output>(
  props: EmailFieldProps<Input, Output>,
): ReactElement {
  const { t } = useTranslation();
  return (
    <FormTextField
      label={t('account.fields.email')}
      placeholder={t('account.fields.emailPlaceholder')}
      icon="email-outline"
      inputMode="email"
      autoComplete="email"
      // iOS pairs a saved password only with a field of this type.
      textContentType="username"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}
