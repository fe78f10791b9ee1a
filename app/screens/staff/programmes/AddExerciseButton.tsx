import { MAX_ITEM_COUNT } from '@varco/domain/training/programme';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/ActionButton';
import { NoticeBanner } from '@/components/NoticeBanner';

interface AddExerciseButtonProps {
  isDayFull: boolean;
  onPress: () => void;
}

/** A full day shows its limit instead of the button. */
export function AddExerciseButton({ isDayFull, onPress }: AddExerciseButtonProps): ReactElement {
  const { t } = useTranslation();

  return isDayFull ? (
    <NoticeBanner tone="info" message={t('programmes.item.limit', { limit: MAX_ITEM_COUNT })} />
  ) : (
    <ActionButton
      label={t('programmes.item.add')}
      icon="plus"
      variant="secondary"
      onPress={onPress}
    />
  );
}
