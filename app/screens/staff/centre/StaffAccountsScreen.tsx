import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { ScreenProps } from '@/app/navigation/routes';
import { LoadFailureView } from '@/app/screens/shared/LoadFailureView';
import { QueryErrorBanner } from '@/app/screens/shared/QueryErrorBanner';
import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { ListGroupCell } from '@/components/ListGroupCell';
import { ListPlaceholder } from '@/components/ListPlaceholder';
import { ListScreen } from '@/components/ListScreen';
import { ScreenTitleBar } from '@/components/ScreenTitleBar';
import { useStaffAccounts } from '@/hooks/centre/useStaffAccounts';
import { spacingScale } from '@/theme';

import { StaffAccountItem } from './StaffAccountItem';

export function StaffAccountsScreen({ navigation }: ScreenProps<'StaffAccounts'>): ReactElement {
  const { t } = useTranslation();
  const { data: accounts = [], isLoading, error, retryQuery } = useStaffAccounts();

  return (
    <ListScreen
      header={
        <>
          <ScreenTitleBar
            title={t('centre.staff.title')}
            onBack={() => navigation.goBack()}
            actions={
              <IconButton
                variant="primary"
                icon="plus"
                label={t('centre.staff.add')}
                onPress={() => navigation.navigate('NewStaffAccount')}
              />
            }
          />
          {accounts.length > 0 && <QueryErrorBanner error={error} onRetry={retryQuery} />}
        </>
      }
      data={accounts}
      renderItem={({ item: account, index }) => (
        <ListGroupCell index={index} rowCount={accounts.length}>
          <StaffAccountItem account={account} />
        </ListGroupCell>
      )}
      ListEmptyComponent={
        isLoading ? (
          <ListPlaceholder leadingShape="circle" />
        ) : (
          <LoadFailureView error={error} onRetry={retryQuery} />
        )
      }
      ListFooterComponent={
        <AppText variant="caption" color="textMuted" style={styles.hint}>
          {t('centre.staff.accessHint')}
        </AppText>
      }
    />
  );
}

const styles = StyleSheet.create({
  hint: { marginTop: spacingScale.md, paddingHorizontal: spacingScale.xs },
});
