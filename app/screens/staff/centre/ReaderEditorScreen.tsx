import { readerSchema } from '@varco/domain/access/reader';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/routes';
import { EditorScreen } from '@/app/screens/shared/EditorScreen';
import { READER_KIND_ICONS } from '@/app/screens/shared/readerKindIcons';
import { AppText } from '@/components/AppText';
import { FormTextField } from '@/components/FormTextField';
import { SegmentedControl } from '@/components/SegmentedControl';
import { useReaderEditor } from '@/hooks/centre/useReaderEditor';

export function ReaderEditorScreen({ route }: ScreenProps<'ReaderEditor'>): ReactElement {
  const { t } = useTranslation();
  const { reader } = route.params;
  const { form, submission } = useReaderEditor(reader);
  const { field: kindField } = useController({ control: form.control, name: 'kind' });

  return (
    <EditorScreen
      title={t(reader ? 'centre.readerEditor.editTitle' : 'centre.readerEditor.createTitle')}
      submitLabel={t(reader ? 'common.saveChanges' : 'centre.readers.add')}
      submission={submission}
    >
      <SegmentedControl
        label={t('centre.readerEditor.kind')}
        options={readerSchema.shape.kind.options.map((value) => ({
          value,
          label: t(`centre.readers.kinds.${value}`),
        }))}
        value={kindField.value}
        onChange={kindField.onChange}
      />
      <FormTextField
        control={form.control}
        name="label"
        label={t('centre.readerEditor.label')}
        placeholder={t('centre.readerEditor.labelExample')}
        icon={READER_KIND_ICONS[kindField.value]}
        autoComplete="off"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('bleName')}
      />
      <FormTextField
        control={form.control}
        name="bleName"
        label={t('centre.readerEditor.bleName')}
        placeholder={t('centre.readerEditor.bleNameExample')}
        icon="bluetooth"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
        onSubmitEditing={submission.submitForm}
      />
      <AppText variant="caption" color="textMuted">
        {t('centre.readerEditor.bleNameHint')}
      </AppText>
    </EditorScreen>
  );
}
