import { accountCallables } from '@varco/domain/accounts/accountCallables';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

import { getFailureReason } from '@/api/BackendError';

import { useErrorToast } from '../useErrorToast';
import { useSchemaForm } from '../useSchemaForm';

const cardNumberFormSchema = accountCallables.updateCardNumber.input.pick({ cardNumber: true });
type CardNumberValues = z.infer<typeof cardNumberFormSchema>;

export interface CardNumberForm {
  control: Control<CardNumberValues, unknown, CardNumberValues>;
  isDirty: boolean;
  isSubmitting: boolean;
  getValues: () => CardNumberValues;
  submitForm: () => void;
}

/** Shows a `cardNumberInUse` refusal of `sendRequest` under the field, and any other as a toast. */
export function useCardNumberForm(
  initialCardNumber: string,
  sendRequest: (cardNumber: string) => Promise<void>,
): CardNumberForm {
  const { t } = useTranslation();
  const showErrorToast = useErrorToast();
  const { control, formState, getValues, handleSubmit, setError } = useSchemaForm(
    cardNumberFormSchema,
    { cardNumber: initialCardNumber },
  );
  const { isDirty, isSubmitting } = formState;

  async function submitValues({ cardNumber }: CardNumberValues): Promise<void> {
    try {
      await sendRequest(cardNumber);
    } catch (error) {
      if (getFailureReason(error) === 'cardNumberInUse') {
        setError('cardNumber', { message: t('errors.cardNumberInUse') }, { shouldFocus: true });
      } else {
        showErrorToast(error);
      }
    }
  }

  function submitForm(): void {
    if (!isSubmitting) void handleSubmit(submitValues)();
  }

  return { control, isDirty, isSubmitting, getValues, submitForm };
}
