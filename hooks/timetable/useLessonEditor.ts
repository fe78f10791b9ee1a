import { StackActions, useNavigation } from '@react-navigation/native';
import { getCalendarDate } from '@varco/domain/common/calendar';
import type { CalendarDate } from '@varco/domain/common/fields';
import type { Lesson } from '@varco/domain/lessons/lesson';
import {
  createLessonFormSchema,
  listFormIntervals,
  type LessonDraft,
  type LessonFormValues,
} from '@varco/domain/lessons/lessonForm';
import { useMemo, useRef, useState } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getFailureReason } from '@/api/BackendError';
import { updateLesson } from '@/api/timetable';
import { showToast } from '@/components/showToast';

import { useEditorExit } from '../useEditorExit';
import { useFormSubmission, type FormSubmission } from '../useFormSubmission';
import { useSchemaForm } from '../useSchemaForm';
import { useServices } from '../useServices';
import { useSession } from '../useSession';
import { useLessonCreation } from './useLessonCreation';
import { useRoomCheck, type RoomCheck } from './useRoomCheck';
import { useSaveConfirmation } from './useSaveConfirmation';

export type LessonForm = UseFormReturn<LessonFormValues, unknown, LessonDraft>;

interface LessonEditorState {
  form: LessonForm;
  roomCheck: RoomCheck;
  submission: FormSubmission;
}

/** Saves to `editedLesson`, or creates lessons without one, and then shows the saved day. */
export function useLessonEditor(
  initialValues: LessonFormValues,
  editedLesson?: Lesson,
): LessonEditorState {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { firebase } = useServices();
  const { timezone } = useSession().centre;
  const { sendDraft, isFromEarlierAttempt } = useLessonCreation();
  const confirmSave = useSaveConfirmation(editedLesson);
  const [savedDate, setSavedDate] = useState<CalendarDate | null>(null);
  const hasSentUpdate = useRef(false);

  const form = useSchemaForm(
    createLessonFormSchema(timezone, editedLesson?.startAt),
    initialValues,
  );
  const { isDirty } = form.formState;
  const [room, date, time, durationMin, weekCount] = useWatch({
    control: form.control,
    name: ['room', 'date', 'time', 'durationMin', 'weekCount'],
  });
  const intervals = useMemo(
    () => listFormIntervals({ date, time, durationMin, weekCount }, timezone),
    [date, time, durationMin, weekCount, timezone],
  );
  const roomCheck = useRoomCheck(
    room,
    intervals,
    (lesson) => lesson.id === editedLesson?.id || isFromEarlierAttempt(lesson),
  );

  useEditorExit({
    isDirty,
    isSaved: savedDate !== null,
    exitAction: StackActions.popTo('StaffHome', {
      screen: 'Timetable',
      params: { date: savedDate },
    }),
  });

  async function writeDraft(draft: LessonDraft): Promise<void> {
    if (editedLesson) {
      hasSentUpdate.current = true;
      await updateLesson(firebase, editedLesson.id, draft);
      showToast({ tone: 'success', title: t('timetable.result.updated') });
      return;
    }
    const count = await sendDraft(draft);
    const title = t('timetable.result.created', { count });
    if (count === draft.weekCount) showToast({ tone: 'success', title });
    else showToast({ tone: 'warning', title, message: t('timetable.result.weekCountKept') });
  }

  function showCapacityError(): void {
    const message = t('errors.capacityBelowBookedCount');
    form.setError('capacity', { message }, { shouldFocus: true });
  }

  async function saveDraft(draft: LessonDraft): Promise<void> {
    // A failed update may have reached the server, so after one even the initial values are sent.
    if (editedLesson && !isDirty && !hasSentUpdate.current) return navigation.goBack();
    if (editedLesson && draft.capacity < editedLesson.bookedCount) return showCapacityError();
    const roomWarning = await roomCheck.refreshWarning();
    // The form can be discarded while the room is being checked.
    if (!navigation.isFocused() || !(await confirmSave(draft, roomWarning))) return;
    try {
      await writeDraft(draft);
      setSavedDate(getCalendarDate(draft.startAt, timezone));
    } catch (error) {
      if (getFailureReason(error) !== 'capacityBelowBookedCount') throw error;
      showCapacityError();
    }
  }

  return { form, roomCheck, submission: useFormSubmission(form, saveDraft) };
}
