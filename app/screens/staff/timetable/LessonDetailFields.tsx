import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FormTextField } from '@/components/FormTextField';
import type { LessonForm } from '@/hooks/timetable/useLessonEditor';
import type { RoomCheck } from '@/hooks/timetable/useRoomCheck';
import { spacingScale } from '@/theme';

import { RoomCheckBanner } from './RoomCheckBanner';

interface LessonDetailFieldsProps {
  form: LessonForm;
  roomCheck: RoomCheck;
}

export function LessonDetailFields({ form, roomCheck }: LessonDetailFieldsProps): ReactElement {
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
    inputMode: 'numeric',
    returnKeyType: 'done',
    style: styles.column,
  } as const;

  return (
    <>
      <FormTextField
        {...textProps}
        name="room"
        label={t('timetable.fields.room')}
        icon="map-marker-outline"
        onSubmitEditing={() => setFocus('instructor')}
      />
      <RoomCheckBanner {...roomCheck} />
      <FormTextField
        {...textProps}
        name="instructor"
        label={t('timetable.fields.instructor')}
        icon="account-outline"
        autoCapitalize="words"
        autoCorrect={false}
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
