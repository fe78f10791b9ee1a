import { profileFormSchema, type ProfileFormValues } from '@varco/domain/accounts/profileForm';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/showToast';

import { useAccountActions } from '../useAccountActions';
import { useFormSubmission, type SubmittableForm } from '../useFormSubmission';
import { useMemberSession } from '../useMemberSession';
import { useSchemaForm } from '../useSchemaForm';

export function useProfileForm(onSaved: () => void): SubmittableForm<ProfileFormValues> {
  const { t } = useTranslation();
  const { member } = useMemberSession();
  const { updateProfile } = useAccountActions();
  const form = useSchemaForm(profileFormSchema, { name: member.name, photoUrl: member.photoUrl });
  const { isDirty, dirtyFields } = form.formState;

  const submission = useFormSubmission(form, async ({ name, photoUrl }) => {
    if (isDirty) {
      // An unchanged field is omitted, so that it cannot undo an edit made on another phone.
      await updateProfile({
        ...(dirtyFields.name && { name }),
        ...(dirtyFields.photoUrl && { photoUrl }),
      });
      showToast({ tone: 'success', title: t('profile.edit.saved') });
    }
    onSaved();
  });

  return { form, submission };
}
