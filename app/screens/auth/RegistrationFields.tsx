import { MIN_PASSWORD_LENGTH } from '@varco/domain/accounts/registrationForm';
import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { PASSWORD_FIELD_PROPS } from '@/app/screens/shared/passwordFieldProps';
import { FormTextField } from '@/components/FormTextField';
import type { RegistrationForm } from '@/hooks/account/useRegistrationForm';

import { BirthDateField } from './BirthDateField';
import { CentreField } from './CentreField';
import { EmailField } from './EmailField';

interface RegistrationFieldsProps {
  form: RegistrationForm;
  hasLoginFields: boolean;
}

export function RegistrationFields({
  form,
  hasLoginFields,
}: RegistrationFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { control, setFocus } = form;
  const textFieldProps = { control, returnKeyType: 'next', submitBehavior: 'submit' } as const;

  return (
    <>
      <FormTextField
        {...textFieldProps}
        name="name"
        label={t('account.fields.name')}
        placeholder={t('account.fields.namePlaceholder')}
        icon="account-outline"
        autoComplete="name"
        autoCapitalize="words"
        autoCorrect={false}
        onSubmitEditing={() => setFocus(hasLoginFields ? 'email' : 'birthDate')}
      />
      {hasLoginFields && (
        <>
          <EmailField
            {...textFieldProps}
            name="email"
            onSubmitEditing={() => setFocus('password')}
          />
          <FormTextField
            {...textFieldProps}
            {...PASSWORD_FIELD_PROPS}
            name="password"
            label={t('account.fields.password')}
            placeholder={t('account.fields.passwordHint', { limit: MIN_PASSWORD_LENGTH })}
            autoComplete="new-password"
            onSubmitEditing={() => setFocus('birthDate')}
          />
        </>
      )}
      <Controller
        control={control}
        name="birthDate"
        render={({ field: { ref, value, onChange }, fieldState: { error } }) => (
          <BirthDateField ref={ref} value={value} onChange={onChange} error={error?.message} />
        )}
      />
      <Controller
        control={control}
        name="centreId"
        render={({ field: { value, onChange }, fieldState: { error } }) => (
          <CentreField value={value} onChange={onChange} error={error?.message} />
        )}
      />
    </>
  );
}
