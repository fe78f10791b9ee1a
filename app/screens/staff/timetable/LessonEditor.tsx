import type { Lesson } from '@varco/domain/lessons/lesson';
import type { LessonFormValues } from '@varco/domain/lessons/lessonForm';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EditorScreen } from '@/app/screens/shared/EditorScreen';
import { FormTextField } from '@/components/FormTextField';
import { NoticeBanner } from '@/components/NoticeBanner';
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
  const { form, roomCheck, submission } = useLessonEditor(initialValues, editedLesson);
  const bookedCount = editedLesson?.bookedCount ?? 0;
  const submitLabel = t(editedLesson ? 'common.saveChanges' : 'timetable.editor.add');

  return (
    <EditorScreen title={title} submitLabel={submitLabel} submission={submission}>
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
    </EditorScreen>
  );
}
