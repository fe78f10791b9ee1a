import {
  createRegistrationFormSchema,
  type Registration,
  type RegistrationFormValues,
} from '@varco/domain/accounts/registrationForm';
import { getCalendarDate, MINUTE_MS } from '@varco/domain/common/calendar';
import { useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';

import { useAccountActions } from '../useAccountActions';
import { useFormSubmission, type FormSubmission } from '../useFormSubmission';
import { useNow } from '../useNow';
import { useSchemaForm } from '../useSchemaForm';
import { useUnregisteredAccount } from '../useUnregisteredAccount';

const DEFAULT_VALUES: RegistrationFormValues = {
  name: '',
  email: '',
  password: '',
  birthDate: { day: '', month: '', year: '' },
  centreId: '',
};

export type RegistrationForm = UseFormReturn<RegistrationFormValues, unknown, Registration>;

interface RegistrationState extends FormSubmission {
  form: RegistrationForm;
  /** The e-mail of the account whose registration was interrupted, or null for a new one. */
  resumedEmail: string | null;
}

export function useRegistrationForm(): RegistrationState {
  const { createAccount, completeRegistration } = useAccountActions();
  const account = useUnregisteredAccount();
  const hasAccount = account !== null;
  // No centre is chosen yet. The server repeats the check in the centre's timezone.
  const today = getCalendarDate(useNow(MINUTE_MS), 'system');
  const form = useSchemaForm(createRegistrationFormSchema({ today, hasAccount }), DEFAULT_VALUES);
  const [hadAccountOnSubmit, setHadAccountOnSubmit] = useState(hasAccount);

  const submission = useFormSubmission(form, async ({ email, password, ...memberDetails }) => {
    setHadAccountOnSubmit(hasAccount);
    if (!hasAccount) await createAccount({ email, password });
    await completeRegistration(memberDetails);
  });

  // The account exists between the two requests, but the fields must not change until one fails.
  const isCreatingAccount = submission.isSubmitting && !hadAccountOnSubmit;
  return {
    ...submission,
    form,
    resumedEmail: account && !isCreatingAccount ? account.email : null,
  };
}
