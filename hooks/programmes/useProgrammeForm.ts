import {
  getDayValues,
  getNewDayValues,
  programmeFormSchema,
  type ProgrammeContent,
  type ProgrammeFormValues,
} from '@varco/domain/training/programmeForm';
import { useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useSchemaForm } from '../useSchemaForm';
import { useToday } from '../useToday';

export type ProgrammeForm = UseFormReturn<ProgrammeFormValues, unknown, ProgrammeContent>;

/** Without `initialContent`, the form starts today and has one empty day. */
export function useProgrammeForm(initialContent?: ProgrammeContent): ProgrammeForm {
  const { t, i18n } = useTranslation();
  const today = useToday();

  function getInitialValues(): ProgrammeFormValues {
    if (!initialContent) {
      const firstDay = getNewDayValues([], (number) => t('programmes.day.defaultName', { number }));
      return { title: '', startDate: today, days: [firstDay] };
    }
    const { title, startDate, days } = initialContent;
    return { title, startDate, days: days.map((day) => getDayValues(day, i18n.language)) };
  }

  const [initialValues] = useState(getInitialValues);
  // The resolver parses every day, up to 1,680 fields, so it must not run on each keystroke.
  return useSchemaForm(programmeFormSchema, initialValues, {
    reValidateMode: 'onBlur',
    shouldFocusError: false,
  });
}
