import type { Device } from '@varco/domain/access/device';
import type { TFunction } from 'i18next';

export function getDeviceName(t: TFunction, device: Device): string {
  return device.modelName ?? t('members.devices.unnamed');
}
