import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PasswordPromptSheet } from '@/app/screens/shared/PasswordPromptSheet';
import { ActionButton } from '@/components/ActionButton';
import { useAccountDeletion, type AccountStage } from '@/hooks/account/useAccountDeletion';
import { useSignOut } from '@/hooks/account/useSignOut';

interface AccountButtonsProps {
  stage: AccountStage;
}

/** Sign-out and deletion, for an account that cannot reach Profile. */
export function AccountButtons({ stage }: AccountButtonsProps): ReactElement {
  const { t } = useTranslation();
  const requestSignOut = useSignOut();
  const { requestDeletion, isDeleting, passwordPrompt } = useAccountDeletion(stage);

  return (
    <View style={styles.row}>
      <ActionButton
        variant="text"
        size="compact"
        label={t('common.signOut')}
        onPress={requestSignOut}
      />
      <ActionButton
        variant="text"
        size="compact"
        label={t('account.deletion.action')}
        isLoading={isDeleting}
        onPress={requestDeletion}
      />
      <PasswordPromptSheet {...passwordPrompt} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});
