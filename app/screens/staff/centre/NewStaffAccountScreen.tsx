import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EditorScreen } from '@/app/screens/shared/EditorScreen';
import { AppText } from '@/components/AppText';
import { FormTextField } from '@/components/FormTextField';
import { useStaffAccountForm } from '@/hooks/centre/useStaffAccountForm';

export function NewStaffAccountScreen(): ReactElement {
  const { t } = useTranslation();
  const { form, submission } = useStaffAccountForm();

  return (
    <EditorScreen
      title={t('centre.staff.add')}
      submitLabel={t('centre.staff.submit')}
      submission={submission}
    >
      <FormTextField
        control={form.control}
        name="email"
        label={t('centre.staff.email')}
        placeholder={t('centre.staff.emailExample')}
        icon="email-outline"
        inputMode="email"
        autoCapitalize="none"
        // Autofill would offer the address of the phone's owner.
        autoComplete="off"
        autoCorrect={false}
        autoFocus
        returnKeyType="send"
        onSubmitEditing={submission.submitForm}
      />
      <AppText variant="caption" color="textMuted">
        {t('centre.staff.addHint')}
      </AppText>
    </EditorScreen>
  );
}
