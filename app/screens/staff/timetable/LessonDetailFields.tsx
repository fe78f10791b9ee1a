import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FormTextField } from '@/components/FormTextField';
import type { LessonForm } from '@/hooks/timetable/useLessonEditor';
import { spacingScale } from '@/theme';

interface LessonDetailFieldsProps {
  form: LessonForm;
}

export function LessonDetailFields({ form }: LessonDetailFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { control, setFocus } = form;
  const textProps = {
    control,
    autoComplete: 'off',
    returnKeyType: 'next',
    submitBehavior: 'submit',
  } as const;
  const numberProps = {
    control,
    keyboardType: 'number-pad',
    returnKeyType: 'done',
    style: styles.column,
  } as const;

  return (
    <>
      <FormTextField
        {...textProps}
        name="title"
        label={t('timetable.fields.title')}
        placeholder={t('timetable.fields.titleExample')}
        onSubmitEditing={() => setFocus('instructor')}
      />
      <FormTextField
        {...textProps}
        name="instructor"
        label={t('timetable.fields.instructor')}
        icon="account-outline"
        autoCapitalize="words"
        autoCorrect={false}
        onSubmitEditing={() => setFocus('room')}
      />
      <FormTextField
        {...textProps}
        name="room"
        label={t('timetable.fields.room')}
        icon="map-marker-outline"
        onSubmitEditing={() => setFocus('capacity')}
      />
      <View style={styles.row}>
        <FormTextField
          {...numberProps}
          name="capacity"
          label={t('timetable.fields.capacity')}
          icon="account-group-outline"
        />
        <FormTextField
          {...numberProps}
          name="durationMin"
          label={t('timetable.fields.duration')}
          icon="timer-outline"
          unit={t('timetable.fields.durationUnit')}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacingScale.md },
  column: { flex: 1 },
});
