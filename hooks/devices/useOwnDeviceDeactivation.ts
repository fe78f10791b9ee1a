import type { Device } from '@varco/domain/access/device';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/showToast';

import { type PasswordPrompt, useRecentSignInAction } from '../account/useRecentSignInAction';
import { useCallable } from '../useCallable';
import type { CallableAction } from '../useCallableAction';
import { useConfirmedAction } from '../useConfirmedAction';
import { useMemberSession } from '../useMemberSession';
import { getDeviceName } from './getDeviceName';

interface OwnDeviceDeactivation extends CallableAction {
  label: string;
  passwordPrompt: PasswordPrompt;
}

/** Lets the signed-in member disable `device`, which is this phone or another of theirs. */
export function useOwnDeviceDeactivation(device: Device): OwnDeviceDeactivation {
  const { t } = useTranslation();
  const target = useMemberSession().device?.id === device.id ? 'current' : 'other';
  const textValues = { device: getDeviceName(t, device) };
  const disableDevice = useCallable('disableDevice');
  const { runAction, isPending, passwordPrompt } = useRecentSignInAction(async () => {
    await disableDevice.mutateAsync({ deviceId: device.id });
    showToast({
      tone: 'success',
      title: t('devices.disabled'),
      message: t(`devices.disable.${target}.nextStep`),
    });
  });
  const requestDeactivation = useConfirmedAction(runAction, {
    title: t(`devices.disable.${target}.title`, textValues),
    message: t(`devices.disable.${target}.message`),
    confirmLabel: t('devices.disable.confirm'),
    isDestructive: true,
  });

  return {
    label: t(`devices.disable.${target}.label`, textValues),
    runAction: requestDeactivation,
    isPending,
    passwordPrompt,
  };
}
