import { useNavigation } from '@react-navigation/native';
import type { Lesson } from '@varco/domain/lessons/lesson';
import type { LessonFormValues } from '@varco/domain/lessons/lessonForm';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SubmitButton } from '@/app/screens/shared/SubmitButton';
import { FormTextField } from '@/components/FormTextField';
import { NoticeBanner } from '@/components/NoticeBanner';
import { ScreenTitleBar } from '@/components/ScreenTitleBar';
import { ScrollScreen } from '@/components/ScrollScreen';
import { useLessonEditor } from '@/hooks/timetable/useLessonEditor';

import { LessonDetailFields } from './LessonDetailFields';
import { LessonStartFields } from './LessonStartFields';
import { WeeklyRepeatField } from './WeeklyRepeatField';

interface LessonEditorProps {
  title: string;
  initialValues: LessonFormValues;
  /** Omit it to create lessons. */
  editedLesson?: Lesson;
}

export function LessonEditor({
  title,
  initialValues,
  editedLesson,
}: LessonEditorProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { form, roomCheck, submission } = useLessonEditor(initialValues, editedLesson);
  const bookedCount = editedLesson?.bookedCount ?? 0;
  const submitLabel = t(editedLesson ? 'timetable.editor.saveChanges' : 'timetable.editor.add');

  return (
    <ScrollScreen
      header={<ScreenTitleBar title={title} onBack={() => navigation.goBack()} />}
      footer={<SubmitButton label={submitLabel} submission={submission} />}
      contentStyle={submission.isSubmitting && styles.locked}
    >
      {bookedCount > 0 && (
        <NoticeBanner
          tone="info"
          icon="account-group-outline"
          message={t('timetable.editor.bookedMembers', { count: bookedCount })}
        />
      )}
      <FormTextField
        control={form.control}
        name="title"
        label={t('timetable.fields.title')}
        placeholder={t('timetable.fields.titleExample')}
        autoComplete="off"
        returnKeyType="done"
      />
      <LessonStartFields control={form.control} />
      {!editedLesson && <WeeklyRepeatField control={form.control} />}
      <LessonDetailFields form={form} roomCheck={roomCheck} />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  // A change made while the request is in flight would not be saved.
  locked: { pointerEvents: 'none', opacity: 0.6 },
});
