import { dayNameFormSchema } from '@varco/domain/training/programmeForm';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/ActionButton';
import { BottomSheet } from '@/components/BottomSheet';
import { FormTextField } from '@/components/FormTextField';
import { useSchemaForm } from '@/hooks/useSchemaForm';

interface DayNameSheetProps {
  name: string;
  isVisible: boolean;
  onRename: (name: string) => void;
  onClose: () => void;
}

export function DayNameSheet({
  name,
  isVisible,
  onRename,
  onClose,
}: DayNameSheetProps): ReactElement {
  const { t } = useTranslation();
  const { control, formState, handleSubmit, reset } = useSchemaForm(dayNameFormSchema, { name });

  useEffect(() => {
    if (isVisible) reset({ name });
  }, [isVisible, name, reset]);

  const submitName = handleSubmit((values) => {
    onRename(values.name);
    onClose();
  });

  return (
    <BottomSheet
      title={t('programmes.day.rename')}
      isVisible={isVisible}
      isDirty={formState.isDirty}
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name="name"
        label={t('programmes.day.name')}
        placeholder={t('programmes.day.nameExample')}
        autoFocus
        selectTextOnFocus
        autoComplete="off"
        returnKeyType="done"
        onSubmitEditing={() => void submitName()}
      />
      <ActionButton label={t('common.done')} onPress={() => void submitName()} />
    </BottomSheet>
  );
}
