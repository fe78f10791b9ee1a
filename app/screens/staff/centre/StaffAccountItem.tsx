import type { User } from '@varco/domain/accounts/user';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ActionMenu } from '@/components/ActionMenu';
import { ListItem } from '@/components/ListItem';
import { MemberPhoto } from '@/components/MemberPhoto';
import { useStaffAccountActions } from '@/hooks/centre/useStaffAccountActions';
import { useSession } from '@/hooks/useSession';
import { spacingScale } from '@/theme';

interface StaffAccountItemProps {
  account: User;
}

export function StaffAccountItem({ account }: StaffAccountItemProps): ReactElement {
  const { t } = useTranslation();
  const isOwnAccount = useSession().user.id === account.id;
  const menu = useStaffAccountActions(account);
  const { email } = account;

  return (
    <ListItem
      title={email}
      subtitle={isOwnAccount ? t('centre.staff.ownAccount') : undefined}
      leading={<MemberPhoto name={email} />}
      trailing={
        !isOwnAccount && (
          <View style={styles.menu}>
            <ActionMenu
              label={t('centre.staff.actions', { email })}
              title={email}
              variant="plain"
              {...menu}
            />
          </View>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  // The touch target overlaps the row's padding, which leaves more width for the address.
  menu: { marginHorizontal: -spacingScale.md },
});
