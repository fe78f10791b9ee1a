import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/IconTile';
import { ListGroup } from '@/components/ListGroup';
import { ListItem } from '@/components/ListItem';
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
      <ListItem
        title={t('centre.readers.title')}
        subtitle={
          readers.length > 0
            ? t('centre.readers.count', { count: readers.length })
            : t('centre.readers.addFirst')
        }
        leading={<IconTile icon="access-point" />}
        footer={
          warningCount > 0 && (
            <StatusChip
              tone="warning"
              icon="alert"
              label={t('centre.readers.warningCount', { count: warningCount })}
            />
          )
        }
        hasChevron
        onPress={() => navigation.navigate('Readers')}
      />
      <ListItem
        title={t('centre.staff.title')}
        subtitle={t('centre.staff.summary')}
        leading={<IconTile icon="badge-account-outline" tone="purple" />}
        hasChevron
        onPress={() => navigation.navigate('StaffAccounts')}
      />
      <ListItem
        title={t('centre.settings.title')}
        subtitle={t('centre.settings.summary')}
        leading={<IconTile icon="cog-outline" tone="info" />}
        hasChevron
        onPress={() => navigation.navigate('CentreSettings')}
      />
    </ListGroup>
  );
}
