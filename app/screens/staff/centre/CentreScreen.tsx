import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/IconTile';
import { ListGroup } from '@/components/ListGroup';
import { ListItem } from '@/components/ListItem';
import { ScreenTitleBar } from '@/components/ScreenTitleBar';
import { ScrollScreen } from '@/components/ScrollScreen';
import { SectionTitle } from '@/components/SectionTitle';
import { useSignOut } from '@/hooks/account/useSignOut';
import { useSession } from '@/hooks/useSession';

import { LatestPresences } from './LatestPresences';
import { ManagementLinks } from './ManagementLinks';

export function CentreScreen(): ReactElement {
  const { t } = useTranslation();
  const { centre, user } = useSession();
  const requestSignOut = useSignOut();

  return (
    <ScrollScreen header={<ScreenTitleBar overline={centre.name} title={t('navigation.centre')} />}>
      <LatestPresences />
      <SectionTitle title={t('centre.managementTitle')} />
      <ManagementLinks />
      <SectionTitle title={t('centre.accountTitle')} />
      <ListGroup>
        <ListItem
          title={t('common.signOut')}
          subtitle={user.email}
          leading={<IconTile icon="logout" tone="neutral" />}
          onPress={requestSignOut}
        />
      </ListGroup>
    </ScrollScreen>
  );
}
