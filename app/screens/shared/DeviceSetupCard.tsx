import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/ActionButton';
import { AppText } from '@/components/AppText';
import { IconTile } from '@/components/IconTile';
import { ListItem } from '@/components/ListItem';
import { SurfaceCard } from '@/components/SurfaceCard';
import { useRecentSignInAction } from '@/hooks/account/useRecentSignInAction';
import { useAccountActions } from '@/hooks/useAccountActions';

import { PasswordPromptSheet } from './PasswordPromptSheet';

/** Offers to register this phone when its device is missing or disabled. */
export function DeviceSetupCard(): ReactElement {
  const { t } = useTranslation();
  const { registerDevice } = useAccountActions();
  const { runAction, isPending, passwordPrompt } = useRecentSignInAction(registerDevice);

  return (
    <SurfaceCard tone="accent">
      <ListItem
        isPadded={false}
        leading={<IconTile icon="cellphone-key" />}
        title={t('account.deviceSetup.title')}
      />
      <AppText variant="caption" color="textSecondary">
        {t('account.deviceSetup.message')}
      </AppText>
      <ActionButton
        label={t('account.deviceSetup.submit')}
        isLoading={isPending}
        onPress={runAction}
      />
      <PasswordPromptSheet {...passwordPrompt} />
    </SurfaceCard>
  );
}
