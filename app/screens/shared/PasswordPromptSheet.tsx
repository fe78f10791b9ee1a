import { reauthenticationFormSchema } from '@varco/domain/accounts/signInForm';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/ActionButton';
import { AppText } from '@/components/AppText';
import { BottomSheet } from '@/components/BottomSheet';
import { FormTextField } from '@/components/FormTextField';
import type { PasswordPrompt } from '@/hooks/account/useRecentSignInAction';
import { useFormSubmission } from '@/hooks/useFormSubmission';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useSession } from '@/hooks/useSession';

import { PASSWORD_FIELD_PROPS } from './passwordFieldProps';
import { SubmitButton } from './SubmitButton';

/** Unmounts with the sheet, so a typed password is not retained. */
function PasswordForm({ onSubmit, onClose }: PasswordPrompt): ReactElement {
  const { t } = useTranslation();
  const { email } = useSession().user;
  const form = useSchemaForm(reauthenticationFormSchema, { password: '' });
  const submission = useFormSubmission(form, onSubmit);

  return (
    <>
      <AppText color="textSecondary">{t('account.passwordPrompt.message', { email })}</AppText>
      <FormTextField
        {...PASSWORD_FIELD_PROPS}
        control={form.control}
        name="password"
        label={t('account.fields.password')}
        autoFocus
        returnKeyType="go"
        onSubmitEditing={submission.submitForm}
      />
      <SubmitButton label={t('account.passwordPrompt.submit')} submission={submission} />
      <ActionButton variant="text" size="compact" label={t('common.cancel')} onPress={onClose} />
    </>
  );
}

/** Takes the `passwordPrompt` of `useRecentSignInAction` as its props. */
export function PasswordPromptSheet(prompt: PasswordPrompt): ReactElement {
  const { t } = useTranslation();
  return (
    <BottomSheet
      isVisible={prompt.isVisible}
      title={t('account.passwordPrompt.title')}
      onClose={prompt.onClose}
    >
      <PasswordForm {...prompt} />
    </BottomSheet>
  );
}
