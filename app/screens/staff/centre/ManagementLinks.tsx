import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionItem } from '@/components/ActionItem';
import { ListGroup } from '@/components/ListGroup';
import { StatusChip } from '@/components/StatusChip';
import { useReaderHealth } from '@/hooks/centre/useReaderHealth';
import { useSession } from '@/hooks/useSession';

export function ManagementLinks(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { readers } = useSession();
  const { getHealth } = useReaderHealth();
  const warningCount = readers
    .map(({ id }) => getHealth(id))
    .filter((health) => health && health.state !== 'current').length;

  return (
    <ListGroup>
      <ActionItem
        title={t('centre.readers.title')}
        subtitle={
          readers.length > 0
            ? t('centre.readers.count', { count: readers.length })
            : t('centre.readers.addFirst')
        }
        icon="access-point"
        tone="accent"
        footer={
          warningCount > 0 && (
            <StatusChip
              tone="warning"
              icon="alert"
              label={t('centre.readers.warningCount', { count: warningCount })}
            />
          )
        }
        onPress={() => navigation.navigate('Readers')}
      />
      <ActionItem
        title={t('centre.staff.title')}
        subtitle={t('centre.staff.summary')}
        icon="badge-account-outline"
        tone="purple"
        onPress={() => navigation.navigate('StaffAccounts')}
      />
      <ActionItem
        title={t('centre.settings.title')}
        subtitle={t('centre.settings.summary')}
        icon="cog-outline"
        tone="info"
        onPress={() => navigation.navigate('CentreSettings')}
      />
    </ListGroup>
  );
}
