import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/FormTextField';
import type { CardNumberForm } from '@/hooks/members/useCardNumberForm';

interface CardNumberFieldProps {
  form: CardNumberForm;
}

export function CardNumberField({ form }: CardNumberFieldProps): ReactElement {
  const { t } = useTranslation();

  return (
    <FormTextField
      control={form.control}
      name="cardNumber"
      label={t('members.registrations.cardNumberLabel')}
      icon="card-account-details-outline"
      autoFocus
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
      // Card numbers can contain letters, which a number pad lacks.
      keyboardType="numbers-and-punctuation"
      returnKeyType="go"
      onSubmitEditing={form.submitForm}
    />
  );
}
