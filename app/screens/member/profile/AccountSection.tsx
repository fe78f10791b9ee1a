import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PasswordPromptSheet } from '@/app/screens/shared/PasswordPromptSheet';
import { ActionItem } from '@/components/ActionItem';
import { BottomSheet } from '@/components/BottomSheet';
import { ListGroup } from '@/components/ListGroup';
import { SectionTitle } from '@/components/SectionTitle';
import { useAccountDeletion } from '@/hooks/account/useAccountDeletion';
import { useSignOut } from '@/hooks/account/useSignOut';

import { ExportOptions } from './ExportOptions';

export function AccountSection(): ReactElement {
  const { t } = useTranslation();
  const [isExportVisible, setIsExportVisible] = useState(false);
  const requestSignOut = useSignOut();
  const { requestDeletion, isDeleting, passwordPrompt } = useAccountDeletion('member');

  return (
    <>
      <SectionTitle title={t('profile.accountSection')} />
      <ListGroup>
        <ActionItem
          title={t('profile.export.title')}
          icon="download-outline"
          onPress={() => setIsExportVisible(true)}
        />
        <ActionItem title={t('common.signOut')} icon="logout" onPress={requestSignOut} />
        <ActionItem
          title={t('account.deletion.action')}
          icon="delete-outline"
          isLoading={isDeleting}
          onPress={requestDeletion}
        />
      </ListGroup>
      <BottomSheet
        title={t('profile.export.title')}
        isVisible={isExportVisible}
        onClose={() => setIsExportVisible(false)}
      >
        {/* The key abandons an export on closing: iOS cannot dismiss a sheet under the share sheet. */}
        <ExportOptions key={String(isExportVisible)} />
      </BottomSheet>
      <PasswordPromptSheet {...passwordPrompt} />
    </>
  );
}
