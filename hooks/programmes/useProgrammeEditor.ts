import { useNavigation } from '@react-navigation/native';
import type { Programme } from '@varco/domain/training/programme';
import type { ProgrammeContent, ProgrammeFormValues } from '@varco/domain/training/programmeForm';
import { getProgrammeStatus, type ProgrammeStatus } from '@varco/domain/training/programmeStatus';
import { useState } from 'react';
import type { FieldErrors } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { type FormSubmission, useFormSubmission } from '../useFormSubmission';
import { useToday } from '../useToday';
import { findErrorLocation } from './findErrorLocation';
import { useActiveProgramme } from './useActiveProgramme';
import { type ProgrammeDays, useProgrammeDays } from './useProgrammeDays';
import { type ProgrammeForm, useProgrammeForm } from './useProgrammeForm';
import { type ProgrammeMember, useProgrammeSave } from './useProgrammeSave';

export interface ProgrammeEditorParams {
  member: ProgrammeMember;
  /** Omit it to create a programme. */
  programme?: Programme;
  /** The initial content of a new programme that is a copy. */
  template?: ProgrammeContent;
}

export interface ProgrammeEditorState {
  form: ProgrammeForm;
  days: ProgrammeDays;
  status: ProgrammeStatus;
  /** The latest stored version of the edited programme; undefined for a new one. */
  storedProgramme: Programme | undefined;
  /** The member's other programme, which saving would end. */
  replacedProgramme: Programme | null;
  /** True from the submission onwards, when a further change would not be saved. */
  isLocked: boolean;
  isSaved: boolean;
  submission: FormSubmission;
  isDetailsSheetVisible: boolean;
  setIsDetailsSheetVisible: (isVisible: boolean) => void;
  copyProgramme: () => void;
}

export function useProgrammeEditor({
  member,
  programme,
  template,
}: ProgrammeEditorParams): ProgrammeEditorState {
  const navigation = useNavigation();
  const today = useToday();
  const form = useProgrammeForm(programme ?? template);
  const days = useProgrammeDays(form);
  const { data: activeProgramme } = useActiveProgramme(member.id);
  const { programmeId, isSaved, saveContent } = useProgrammeSave(member, programme?.id);
  const [isDetailsSheetVisible, setIsDetailsSheetVisible] = useState(false);

  function showFirstError(errors: FieldErrors<ProgrammeFormValues>): void {
    Keyboard.dismiss();
    const location = findErrorLocation(errors);
    if (location) {
      days.selectDay(location.dayIndex);
      days.setScrollIndex(location.itemIndex);
    } else {
      setIsDetailsSheetVisible(true);
    }
  }

  function openMemberPicker(content: ProgrammeContent): void {
    navigation.navigate('ProgrammeMemberPicker', { template: { ...content, startDate: today } });
  }

  const submission = useFormSubmission(form, saveContent, showFirstError);
  const isActive = activeProgramme?.id === programmeId;

  return {
    form,
    days,
    status: getProgrammeStatus(programme, activeProgramme),
    storedProgramme: programme && isActive ? activeProgramme : programme,
    replacedProgramme: isActive ? null : (activeProgramme ?? null),
    isLocked: submission.isSubmitting || isSaved,
    isSaved,
    submission,
    isDetailsSheetVisible,
    setIsDetailsSheetVisible,
    copyProgramme: () => void form.handleSubmit(openMemberPicker, showFirstError)(),
  };
}
