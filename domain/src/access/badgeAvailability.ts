import type { Member } from '../accounts/member';
import type { Device } from './device';

export type BadgeAvailability =
  'available' | 'memberSuspended' | 'deviceUnregistered' | 'deviceDisabled' | 'activationPending';

/** `device` is null when this phone has no registered credential. */
export function getBadgeAvailability(
  member: Pick<Member, 'status'>,
  device: Pick<Device, 'state'> | null,
): BadgeAvailability {
  if (member.status === 'suspended') return 'memberSuspended';
  if (device === null) return 'deviceUnregistered';
  if (device.state === 'disabled') return 'deviceDisabled';
  if (member.status === 'active' && device.state === 'active') return 'available';
  return 'activationPending';
}
