import { useMutation } from '@tanstack/react-query';
import type { FieldValues, SubmitErrorHandler, UseFormReturn } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { useErrorMessage } from './useErrorMessage';

export interface FormSubmission {
  submitForm: () => void;
  isSubmitting: boolean;
  /** Why the last request failed, or null. */
  errorMessage: string | null;
}

export interface SubmittableForm<Input extends FieldValues, Output = Input> {
  form: UseFormReturn<Input, unknown, Output>;
  submission: FormSubmission;
}

/** Validates `form` and passes its output to `sendRequest`. A failure leaves the input unchanged. */
export function useFormSubmission<Input extends FieldValues, Output>(
  form: UseFormReturn<Input, unknown, Output>,
  sendRequest: (values: Output) => Promise<void>,
  onInvalid?: SubmitErrorHandler<Input>,
): FormSubmission {
  const getErrorMessage = useErrorMessage();
  const { mutate, isPending, error } = useMutation({ mutationFn: sendRequest });

  function submitValues(values: Output): void {
    Keyboard.dismiss();
    mutate(values);
  }

  function submitForm(): void {
    // The return key stays enabled while the submit button is busy.
    if (!isPending) void form.handleSubmit(submitValues, onInvalid)();
  }

  return { submitForm, isSubmitting: isPending, errorMessage: error && getErrorMessage(error) };
}
