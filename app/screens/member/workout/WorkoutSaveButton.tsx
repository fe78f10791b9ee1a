import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/ActionButton';
import { useDraftExit } from '@/hooks/workout/useDraftExit';
import { useDraftSave } from '@/hooks/workout/useDraftSave';

import { IncompleteSetsDialog } from './IncompleteSetsDialog';

export function WorkoutSaveButton(): ReactElement {
  const { t } = useTranslation();
  const { saveState, requestSave, answerIncompleteSets } = useDraftSave();
  const isSaved = saveState.phase === 'saved';
  useDraftExit(isSaved);

  return (
    <>
      <ActionButton
        size="compact"
        label={t('common.save')}
        isLoading={saveState.phase === 'saving' || isSaved}
        onPress={requestSave}
      />
      {saveState.phase === 'confirming' && (
        <IncompleteSetsDialog {...saveState.setCounts} onAnswer={answerIncompleteSets} />
      )}
    </>
  );
}
