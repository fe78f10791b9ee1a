import { DAY_MS } from '../common/calendar';
import type { EpochMs } from '../common/fields';
import type { Device } from './device';

export const RECENTLY_DISABLED_WINDOW_MS = 14 * DAY_MS;

export interface OtherDevices {
  /** Active or pending, so the member can still disable them. */
  enabledDevices: Device[];
  /** Disabling a device does not sign it out, so the member is offered a password reset for it. */
  recentlyDisabledDevice: Device | undefined;
}

/** Selects which of a member's `devices`, apart from `currentDeviceId`, the member can act on. */
export function selectOtherDevices(
  devices: Device[],
  currentDeviceId: string | undefined,
  now: EpochMs,
): OtherDevices {
  const otherDevices = devices.filter(({ id }) => id !== currentDeviceId);
  const [recentlyDisabledDevice] = otherDevices
    .filter(
      ({ disabledAt }) => disabledAt !== null && now - disabledAt < RECENTLY_DISABLED_WINDOW_MS,
    )
    .sort((first, second) => (second.disabledAt ?? 0) - (first.disabledAt ?? 0));

  return {
    enabledDevices: otherDevices.filter(({ state }) => state !== 'disabled'),
    recentlyDisabledDevice,
  };
}
