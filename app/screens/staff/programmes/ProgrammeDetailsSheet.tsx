import { programmeDetailsSchema } from '@varco/domain/training/programmeForm';
import { type ReactElement, useEffect } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/ActionButton';
import { AppText } from '@/components/AppText';
import { BottomSheet } from '@/components/BottomSheet';
import { DateField } from '@/components/DateField';
import { FormTextField } from '@/components/FormTextField';
import type { ProgrammeForm } from '@/hooks/programmes/useProgrammeForm';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useToday } from '@/hooks/useToday';

interface ProgrammeDetailsSheetProps {
  programmeForm: ProgrammeForm;
  isVisible: boolean;
  onClose: () => void;
}

/** Edits a copy of the title and start date, which "Done" writes to `programmeForm`. */
export function ProgrammeDetailsSheet({
  programmeForm,
  isVisible,
  onClose,
}: ProgrammeDetailsSheetProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const [title, startDate] = useWatch({
    control: programmeForm.control,
    name: ['title', 'startDate'],
  });
  const { control, formState, handleSubmit, reset } = useSchemaForm(programmeDetailsSchema, {
    title,
    startDate,
  });
  const { field: startDateField } = useController({ control, name: 'startDate' });
  const isUntitled = title === '';

  useEffect(() => {
    if (isVisible) reset({ title, startDate });
  }, [isVisible, title, startDate, reset]);

  const submitDetails = handleSubmit((details) => {
    programmeForm.setValue('title', details.title, { shouldDirty: true });
    programmeForm.setValue('startDate', details.startDate, { shouldDirty: true });
    onClose();
  });

  return (
    <BottomSheet
      title={t('programmes.details.heading')}
      isVisible={isVisible}
      isDirty={formState.isDirty}
      onClose={onClose}
    >
      {isUntitled && <AppText color="textSecondary">{t('programmes.details.titleHint')}</AppText>}
      <FormTextField
        control={control}
        name="title"
        label={t('programmes.details.title')}
        placeholder={t('programmes.details.titleExample')}
        autoFocus={isUntitled}
        autoComplete="off"
        returnKeyType="done"
      />
      <DateField
        label={t('programmes.details.startDate')}
        value={startDateField.value}
        onChange={startDateField.onChange}
        today={today}
      />
      <ActionButton label={t('common.done')} onPress={() => void submitDetails()} />
    </BottomSheet>
  );
}
