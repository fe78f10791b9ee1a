import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/IconButton';
import { ScreenTitleBar } from '@/components/ScreenTitleBar';
import type { ProgrammeEditorState } from '@/hooks/programmes/useProgrammeEditor';

import { ProgrammeActionMenu } from './ProgrammeActionMenu';

interface ProgrammeTitleBarProps {
  editor: ProgrammeEditorState;
  memberName: string;
}

export function ProgrammeTitleBar({ editor, memberName }: ProgrammeTitleBarProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { form, storedProgramme, status, isLocked } = editor;
  const title = useWatch({ control: form.control, name: 'title' });

  function handleEditDetails(): void {
    editor.setIsDetailsSheetVisible(true);
  }

  function renderActions(): ReactElement {
    if (!storedProgramme) {
      const label = t('programmes.details.heading');
      return <IconButton icon="pencil-outline" label={label} onPress={handleEditDetails} />;
    }
    return (
      <ProgrammeActionMenu
        programme={storedProgramme}
        memberName={memberName}
        isEnded={status === 'ended'}
        onEditDetails={handleEditDetails}
        onCopy={editor.copyProgramme}
      />
    );
  }

  return (
    <ScreenTitleBar
      title={title || t('programmes.new')}
      subtitle={t('programmes.editor.member', { name: memberName })}
      onBack={() => navigation.goBack()}
      actions={!isLocked && renderActions()}
    />
  );
}
