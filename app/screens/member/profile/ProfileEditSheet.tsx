import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SubmitButton } from '@/app/screens/shared/SubmitButton';
import { BottomSheet } from '@/components/BottomSheet';
import { FormTextField } from '@/components/FormTextField';
import { useProfileForm } from '@/hooks/profile/useProfileForm';

import { PhotoField } from './PhotoField';

interface ProfileEditSheetProps {
  isVisible: boolean;
  onClose: () => void;
}

export function ProfileEditSheet({ isVisible, onClose }: ProfileEditSheetProps): ReactElement {
  const { t } = useTranslation();
  const { form, submission } = useProfileForm(onClose);

  return (
    <BottomSheet
      title={t('profile.edit.title')}
      isVisible={isVisible}
      isDirty={form.formState.isDirty}
      onClose={onClose}
    >
      <PhotoField control={form.control} isSaving={submission.isSubmitting} />
      <FormTextField
        control={form.control}
        name="name"
        label={t('account.fields.name')}
        icon="account-outline"
        autoComplete="name"
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
        onSubmitEditing={submission.submitForm}
      />
      <SubmitButton label={t('common.save')} submission={submission} />
    </BottomSheet>
  );
}
