import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/ActionButton';
import { useSignOut } from '@/hooks/account/useSignOut';

export function SignOutButton(): ReactElement {
  const { t } = useTranslation();
  const requestSignOut = useSignOut();
  return (
    <ActionButton
      variant="text"
      size="compact"
      label={t('common.signOut')}
      onPress={requestSignOut}
    />
  );
}
