import {
  centreFormSchema,
  getCentreFormValues,
  type CentreFormValues,
  type CentreSettings,
} from '@varco/domain/accounts/centreForm';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/showToast';

import { useCallable } from '../useCallable';
import { useEditorExit } from '../useEditorExit';
import { useFormSubmission, type SubmittableForm } from '../useFormSubmission';
import { useSchemaForm } from '../useSchemaForm';
import { useSession } from '../useSession';

export function useCentreSettingsForm(): SubmittableForm<CentreFormValues, CentreSettings> {
  const { t } = useTranslation();
  const { centre } = useSession();
  const { mutateAsync: updateCentre, isSuccess: isSaved } = useCallable('updateCentre');
  const form = useSchemaForm(centreFormSchema, getCentreFormValues(centre));
  useEditorExit({ isDirty: form.formState.isDirty, isSaved });

  async function saveSettings(settings: CentreSettings): Promise<void> {
    await updateCentre(settings);
    showToast({ tone: 'success', title: t('centre.settings.saved') });
  }

  return { form, submission: useFormSubmission(form, saveSettings) };
}
