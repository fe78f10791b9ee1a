import { useTranslation } from 'react-i18next';

import type { ActionButtonProps } from '@/components/ActionButton';
import { getPermissionGroup } from '@/services/reader/permissionGroup';
import type { BluetoothStatus } from '@/services/reader/ReaderTransport';

import { useErrorToast } from '../useErrorToast';
import { useServices } from '../useServices';

export type BlockingStatus = Exclude<BluetoothStatus, 'ready'>;

interface NoticeContent {
  title: string;
  message: string;
  action?: ActionButtonProps;
}

/** Returns the explanation of `status` and the action that resolves it. */
export function useBluetoothNotice(status: BlockingStatus): NoticeContent {
  const { t } = useTranslation();
  const { readerTransport } = useServices();
  const showErrorToast = useErrorToast();

  function getMessage(): string {
    const message = t(`badge.bluetooth.${status}.message`);
    const permissionGroup = getPermissionGroup();
    const isPermissionMissing =
      status === 'permissionUndetermined' || status === 'permissionDenied';
    if (!isPermissionMissing || permissionGroup === 'bluetooth') return message;
    return `${message} ${t(`badge.bluetooth.permissionGroupHint.${permissionGroup}`)}`;
  }

  function getAction(): ActionButtonProps | undefined {
    if (status === 'unsupported') return undefined;
    if (status === 'permissionUndetermined') {
      return {
        label: t('badge.bluetooth.requestPermission'),
        onPress: () => void readerTransport.requestPermission().catch(showErrorToast),
      };
    }
    return {
      label: t('badge.bluetooth.openSettings'),
      icon: 'cog-outline',
      onPress: () => void readerTransport.openSettings(status).catch(showErrorToast),
    };
  }

  return {
    title: t(`badge.bluetooth.${status}.title`),
    message: getMessage(),
    action: getAction(),
  };
}
