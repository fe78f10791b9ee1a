import type { Programme } from '@varco/domain/training/programme';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionMenu, type MenuAction } from '@/components/ActionMenu';
import { useProgrammeDeactivation } from '@/hooks/programmes/useProgrammeDeactivation';

interface ProgrammeActionMenuProps {
  programme: Programme;
  memberName: string;
  isEnded: boolean;
  onEditDetails: () => void;
  onCopy: () => void;
}

export function ProgrammeActionMenu({
  programme,
  memberName,
  isEnded,
  onEditDetails,
  onCopy,
}: ProgrammeActionMenuProps): ReactElement {
  const { t } = useTranslation();
  const deactivation = useProgrammeDeactivation(programme, memberName);
  const endAction: MenuAction = {
    label: t('programmes.end.action'),
    icon: 'stop-circle-outline',
    tone: 'danger',
    onSelect: deactivation.runAction,
  };

  return (
    <ActionMenu
      label={t('programmes.editor.actions')}
      title={programme.title}
      isPending={deactivation.isPending}
      actions={[
        { label: t('programmes.details.heading'), icon: 'pencil-outline', onSelect: onEditDetails },
        { label: t('programmes.editor.copy'), icon: 'content-copy', onSelect: onCopy },
        ...(isEnded ? [] : [endAction]),
      ]}
    />
  );
}
