import type { Device } from '@varco/domain/access/device';
import type { Member } from '@varco/domain/accounts/member';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/IconTile';
import { ListGroup } from '@/components/ListGroup';
import { ListItem } from '@/components/ListItem';
import { SectionTitle } from '@/components/SectionTitle';

import { DeviceListItem } from './DeviceListItem';

interface MemberDevicesProps {
  member: Member;
  devices: Device[];
}

export function MemberDevices({ member, devices }: MemberDevicesProps): ReactElement {
  const { t } = useTranslation();
  const activeDevice = devices.find((device) => device.state === 'active');

  return (
    <>
      <SectionTitle title={t('members.devices.title')} />
      <ListGroup>
        {devices.map((device) => (
          <DeviceListItem
            key={device.id}
            device={device}
            activeDevice={activeDevice}
            member={member}
          />
        ))}
        {devices.length === 0 && (
          <ListItem
            title={t('members.devices.emptyTitle')}
            subtitle={t('members.devices.emptyMessage')}
            leading={<IconTile icon="cellphone" tone="neutral" />}
          />
        )}
      </ListGroup>
    </>
  );
}
