import type { DeviceRequest } from '@varco/domain/access/deviceRequests';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DecisionButtons } from '@/app/screens/staff/shared/DecisionButtons';
import { SurfaceCard } from '@/components/SurfaceCard';
import { getDeviceName } from '@/hooks/devices/getDeviceName';
import { useDeviceActivation } from '@/hooks/members/useDeviceActivation';
import { useDeviceRejection } from '@/hooks/members/useDeviceRejection';

import { RegistrationSummary } from './RegistrationSummary';

export function DeviceRequestCard({ device, member, activeDevice }: DeviceRequest): ReactElement {
  const { t } = useTranslation();
  const activation = useDeviceActivation(device, activeDevice);
  const rejection = useDeviceRejection(device, member);
  const deviceName = getDeviceName(t, device);
  const subtitle = activeDevice
    ? t('members.deviceRequests.replacement', {
        device: deviceName,
        replacedDevice: getDeviceName(t, activeDevice),
      })
    : deviceName;

  return (
    <SurfaceCard>
      <RegistrationSummary member={member} subtitle={subtitle} />
      <DecisionButtons
        rejectButton={{
          label: t('members.registrations.reject'),
          accessibilityLabel: t('members.deviceRequests.rejectLabel', { name: member.name }),
          isLoading: rejection.isPending,
          onPress: rejection.runAction,
        }}
        acceptButton={{
          variant: 'secondary',
          label: t('members.devices.activate'),
          accessibilityLabel: t('members.deviceRequests.activateLabel', { name: member.name }),
          isLoading: activation.isPending,
          onPress: activation.runAction,
        }}
      />
    </SurfaceCard>
  );
}
