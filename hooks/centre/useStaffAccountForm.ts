import { accountCallables } from '@varco/domain/accounts/accountCallables';
import { useTranslation } from 'react-i18next';

import { sendPasswordReset } from '@/api/auth';
import { showToast } from '@/components/showToast';

import { useCallable } from '../useCallable';
import { useEditorExit } from '../useEditorExit';
import { useFormSubmission, type SubmittableForm } from '../useFormSubmission';
import { useSchemaForm } from '../useSchemaForm';
import { useServices } from '../useServices';

interface StaffAccountValues {
  email: string;
}

/** Creates the account, closes the screen and sends the e-mail with which its password is set. */
export function useStaffAccountForm(): SubmittableForm<StaffAccountValues> {
  const { t } = useTranslation();
  const { firebase } = useServices();
  const { mutateAsync: createStaffAccount, isSuccess: isSaved } = useCallable('createStaffAccount');
  const form = useSchemaForm(accountCallables.createStaffAccount.input, { email: '' });
  useEditorExit({ isDirty: form.formState.isDirty, isSaved });

  async function addAccount({ email }: StaffAccountValues): Promise<void> {
    await createStaffAccount({ email });
    const title = t('centre.staff.added');
    try {
      await sendPasswordReset(firebase, email);
      showToast({ tone: 'success', title, message: t('centre.staff.emailHint', { email }) });
    } catch {
      showToast({ tone: 'warning', title, message: t('centre.staff.emailFailed') });
    }
  }

  return { form, submission: useFormSubmission(form, addAccount) };
}
