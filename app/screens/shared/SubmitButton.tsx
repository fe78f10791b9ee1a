import type { ReactElement } from 'react';

import { ActionButton } from '@/components/ActionButton';
import { NoticeBanner } from '@/components/NoticeBanner';
import type { FormSubmission } from '@/hooks/useFormSubmission';

interface SubmitButtonProps {
  label: string;
  submission: FormSubmission;
}

/** The primary button of a form, below the reason that its last request failed. */
export function SubmitButton({ label, submission }: SubmitButtonProps): ReactElement {
  const { submitForm, isSubmitting, errorMessage } = submission;
  return (
    <>
      {errorMessage !== null && <NoticeBanner tone="danger" message={errorMessage} />}
      <ActionButton label={label} isLoading={isSubmitting} onPress={submitForm} />
    </>
  );
}
