import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyView } from '@/components/EmptyView';

interface ProgrammesEmptyViewProps {
  isActive: boolean;
  onCreate: () => void;
}

export function ProgrammesEmptyView({
  isActive,
  onCreate,
}: ProgrammesEmptyViewProps): ReactElement {
  const { t } = useTranslation();

  return isActive ? (
    <EmptyView
      icon="clipboard-text-outline"
      title={t('programmes.list.noActiveTitle')}
      message={t('programmes.list.noActiveMessage')}
      action={{ label: t('programmes.list.create'), icon: 'plus', onPress: onCreate }}
    />
  ) : (
    <EmptyView
      icon="history"
      tone="neutral"
      title={t('programmes.list.noEndedTitle')}
      message={t('programmes.list.noEndedMessage')}
    />
  );
}
