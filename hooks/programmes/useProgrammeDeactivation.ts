import type { Programme } from '@varco/domain/training/programme';
import { useTranslation } from 'react-i18next';

import { useCallableAction, type CallableAction } from '../useCallableAction';

export function useProgrammeDeactivation(programme: Programme, memberName: string): CallableAction {
  const { t } = useTranslation();
  const { id, memberId, title, startDate, days } = programme;

  return useCallableAction('saveProgramme', {
    input: { id, memberId, title, startDate, days, active: false },
    confirmation: {
      title: t('programmes.end.title', { title }),
      message: t('programmes.end.message', { name: memberName }),
      confirmLabel: t('programmes.end.action'),
      isDestructive: true,
    },
    successTitle: t('programmes.end.success'),
  });
}
