import type { Device } from '@varco/domain/access/device';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/showToast';
import { useConfirmDialog } from '@/components/useConfirmDialog';

import { type PasswordPrompt, useRecentSignInAction } from '../account/useRecentSignInAction';
import { useCallable } from '../useCallable';
import type { CallableAction } from '../useCallableAction';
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
  const requestConfirmation = useConfirmDialog();
  const disableDevice = useCallable('disableDevice');
  const { runAction, isRunning, passwordPrompt } = useRecentSignInAction(async () => {
    await disableDevice.mutateAsync({ deviceId: device.id });
    showToast({
      tone: 'success',
      title: t('devices.disabled'),
      message: t(`devices.disable.${target}.nextStep`),
    });
  });

  async function disableIfConfirmed(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t(`devices.disable.${target}.title`, textValues),
      message: t(`devices.disable.${target}.message`),
      confirmLabel: t('devices.disable.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) runAction();
  }

  return {
    label: t(`devices.disable.${target}.label`, textValues),
    runAction: () => void disableIfConfirmed(),
    isPending: isRunning,
    passwordPrompt,
  };
}
