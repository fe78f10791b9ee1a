import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/IconButton';
import { useSignOut } from '@/hooks/account/useSignOut';

export function SignOutButton(): ReactElement {
  const { t } = useTranslation();
  const requestSignOut = useSignOut();

  return <IconButton icon="logout" label={t('common.signOut')} onPress={requestSignOut} />;
}
