import { longTextSchema } from '@varco/domain/common/fields';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DateField } from '@/components/DateField';
import { TextField } from '@/components/TextField';
import { TextLink } from '@/components/TextLink';
import { useToday } from '@/hooks/useToday';
import { useDraftEditor, useDraftState } from '@/hooks/workout/DraftEditorContext';
import { useWorkoutDiscard } from '@/hooks/workout/useWorkoutDiscard';
import { getInputError } from '@/i18n/getInputError';

export function WorkoutDetails(): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const requestDiscard = useWorkoutDiscard();
  const { mode, updateDraft } = useDraftEditor().getState();
  const date = useDraftState(({ draft }) => draft.date);
  const note = useDraftState(({ draft }) => draft.note);

  return (
    <>
      <DateField
        label={t('workout.date')}
        value={date}
        today={today}
        maxDate={today}
        error={date > today ? t('validation.dateInFuture') : undefined}
        onChange={(nextDate) => updateDraft((draft) => ({ ...draft, date: nextDate }))}
      />
      <TextField
        multiline
        label={t('workout.note')}
        placeholder={t('workout.notePlaceholder')}
        value={note}
        error={getInputError(t, longTextSchema, note)}
        onChangeText={(nextNote) => updateDraft((draft) => ({ ...draft, note: nextNote }))}
      />
      {mode === 'log' && (
        <TextLink color="danger" label={t('workout.discard')} onPress={requestDiscard} />
      )}
    </>
  );
}
