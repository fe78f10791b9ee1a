import { passwordResetFormSchema } from '@varco/domain/accounts/signInForm';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { ScreenProps } from '@/app/navigation/routes';
import { SubmitButton } from '@/app/screens/shared/SubmitButton';
import { AppText } from '@/components/AppText';
import { ScreenTitleBar } from '@/components/ScreenTitleBar';
import { ScrollScreen } from '@/components/ScrollScreen';
import { usePasswordReset } from '@/hooks/account/usePasswordReset';
import { useFormSubmission } from '@/hooks/useFormSubmission';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { spacingScale } from '@/theme';

import { EmailField } from './EmailField';
import { PasswordResetConfirmation } from './PasswordResetConfirmation';

export function PasswordResetScreen({
  navigation,
  route,
}: ScreenProps<'PasswordReset'>): ReactElement {
  const { t } = useTranslation();
  const { recipientEmail, sendResetLink, clearRecipient } = usePasswordReset();
  const form = useSchemaForm(passwordResetFormSchema, { email: route.params.email });
  const submission = useFormSubmission(form, sendResetLink);

  function handleBack(): void {
    navigation.goBack();
  }

  return (
    <ScrollScreen
      header={<ScreenTitleBar title={t('account.passwordReset.title')} onBack={handleBack} />}
      contentStyle={styles.content}
    >
      {recipientEmail === null ? (
        <>
          <AppText color="textSecondary">{t('account.passwordReset.message')}</AppText>
          <EmailField
            control={form.control}
            name="email"
            autoFocus
            returnKeyType="send"
            onSubmitEditing={submission.submitForm}
          />
          <SubmitButton label={t('account.passwordReset.submit')} submission={submission} />
        </>
      ) : (
        <PasswordResetConfirmation
          email={recipientEmail}
          onDone={handleBack}
          onEdit={clearRecipient}
        />
      )}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacingScale.lg },
});
