import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DeviceStatusItem } from '@/app/screens/shared/DeviceStatusItem';
import { QueryErrorBanner } from '@/app/screens/shared/QueryErrorBanner';
import { ActionItem } from '@/components/ActionItem';
import { ListGroup } from '@/components/ListGroup';
import { ListPlaceholder } from '@/components/ListPlaceholder';
import { SectionTitle } from '@/components/SectionTitle';
import { useOtherDevices } from '@/hooks/devices/useOtherDevices';
import { usePasswordResetOffer } from '@/hooks/devices/usePasswordResetOffer';

import { DisableDeviceItem } from './DisableDeviceItem';

export function OtherDeviceList(): ReactElement {
  const { t } = useTranslation();
  const { enabledDevices, recentlyDisabledDevice, isLoading, error, retryQuery } =
    useOtherDevices();
  const passwordReset = usePasswordResetOffer();
  const isTitleVisible = enabledDevices.length > 0 || isLoading || error !== null;

  return (
    <>
      {isTitleVisible && <SectionTitle title={t('devices.otherTitle')} />}
      <QueryErrorBanner error={error} onRetry={retryQuery} />
      {isLoading && <ListPlaceholder rowCount={2} />}
      {enabledDevices.map((device) => (
        <ListGroup key={device.id}>
          <DeviceStatusItem device={device} />
          <DisableDeviceItem device={device} />
        </ListGroup>
      ))}
      {recentlyDisabledDevice && (
        <>
          <SectionTitle title={t('devices.previousTitle')} />
          <ListGroup>
            <DeviceStatusItem device={recentlyDisabledDevice} />
            <ActionItem
              title={t('devices.passwordReset.label')}
              subtitle={t('devices.passwordReset.hint')}
              icon="lock-reset"
              tone="accent"
              titleColor="accent"
              isLoading={passwordReset.isPending}
              onPress={passwordReset.runAction}
            />
          </ListGroup>
        </>
      )}
    </>
  );
}
