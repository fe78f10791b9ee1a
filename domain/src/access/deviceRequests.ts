import type { Member } from '../accounts/member';
import type { Device } from './device';

/** A pending device that staff can activate. */
export interface DeviceRequest {
  device: Device;
  member: Member;
  /** The device that the activation disables. */
  activeDevice: Device | undefined;
}

/** Omits a device whose owner is not in `activeMembers`. Newest first: that member is at the desk. */
export function buildDeviceRequests(
  pendingDevices: Device[],
  activeMembers: Member[],
  activeDevices: Device[],
): DeviceRequest[] {
  return pendingDevices
    .flatMap((device) => {
      const member = activeMembers.find(({ id }) => id === device.memberId);
      const activeDevice = activeDevices.find(({ memberId }) => memberId === device.memberId);
      return member ? [{ device, member, activeDevice }] : [];
    })
    .sort((first, second) => second.device.createdAt - first.device.createdAt);
}
