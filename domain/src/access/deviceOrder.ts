import type { Device, DeviceState } from './device';

const STATE_ORDER: DeviceState[] = ['pending', 'active', 'disabled'];

/** Puts the devices that staff can act on first, and keeps the order within each state. */
export function sortDevicesByState(devices: Device[]): Device[] {
  return STATE_ORDER.flatMap((state) => devices.filter((device) => device.state === state));
}
