import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DeviceSetupCard } from '@/app/screens/shared/DeviceSetupCard';
import { DeviceStatusItem } from '@/app/screens/shared/DeviceStatusItem';
import { RegistrationCodeCard } from '@/app/screens/shared/RegistrationCodeCard';
import { ListGroup } from '@/components/ListGroup';
import { SectionTitle } from '@/components/SectionTitle';
import { useMemberSession } from '@/hooks/useMemberSession';

import { DisableDeviceItem } from './DisableDeviceItem';
import { OtherDeviceList } from './OtherDeviceList';

/** This phone's device comes from the stored session, so its state also shows offline. */
export function DeviceSection(): ReactElement {
  const { t } = useTranslation();
  const { member, device } = useMemberSession();
  const needsCode = device === null || device.state === 'disabled';

  return (
    <>
      <SectionTitle title={t('devices.currentTitle')} />
      {device && (
        <ListGroup>
          <DeviceStatusItem device={device} />
          {/* On a pending phone the lost one is the other phone, which has its own action. */}
          {device.state === 'active' && <DisableDeviceItem device={device} />}
        </ListGroup>
      )}
      {device?.state === 'pending' && <RegistrationCodeCard code={member.registrationCode} />}
      {needsCode && <DeviceSetupCard />}
      <OtherDeviceList />
    </>
  );
}
