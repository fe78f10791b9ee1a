import { StackActions } from '@react-navigation/native';
import type { Reader } from '@varco/domain/access/reader';
import {
  getReaderFormValues,
  readerFormSchema,
  type ReaderFormValues,
} from '@varco/domain/access/readerForm';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/showToast';
import { generateUuid } from '@/services/random';

import { useCallable } from '../useCallable';
import { useEditorExit } from '../useEditorExit';
import { useFormSubmission, type SubmittableForm } from '../useFormSubmission';
import { useSchemaForm } from '../useSchemaForm';
import { useSession } from '../useSession';

/** Saves to `editedReader`, or creates a reader without one, and then shows that reader. */
export function useReaderEditor(editedReader?: Reader): SubmittableForm<ReaderFormValues> {
  const { t } = useTranslation();
  const centreId = useSession().centre.id;
  const { mutateAsync: saveReader } = useCallable('saveReader');
  // Every attempt sends the same id, so a retry after a lost reply creates no duplicate.
  const [id] = useState(() => editedReader?.id ?? generateUuid());
  const [savedReader, setSavedReader] = useState<Reader | null>(null);
  const form = useSchemaForm(readerFormSchema, getReaderFormValues(editedReader));

  useEditorExit({
    isDirty: form.formState.isDirty,
    isSaved: savedReader !== null,
    // For a new reader the stack has no such screen, and `popTo` replaces the editor with one.
    exitAction: StackActions.popTo('ReaderDetail', { reader: savedReader }),
  });

  async function saveValues(values: ReaderFormValues): Promise<void> {
    await saveReader({ ...values, id });
    // On a small phone, a toast would cover the button that issues a new reader's token.
    if (editedReader) showToast({ tone: 'success', title: t('centre.readerEditor.updated') });
    setSavedReader({ ...values, id, centreId });
  }

  return { form, submission: useFormSubmission(form, saveValues) };
}
