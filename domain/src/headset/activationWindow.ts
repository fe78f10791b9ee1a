import { MINUTE_MS } from '../common/calendar';
import type { EpochMs } from '../common/fields';

/** The headset button interrupts music while it is active, so it is active only for this long. */
export const ACTIVATION_MINUTES = 10;

export function getActivationDeadline(now: EpochMs): EpochMs {
  return now + ACTIVATION_MINUTES * MINUTE_MS;
}

export function isWithinActivation(deadline: EpochMs | null, now: EpochMs): boolean {
  return deadline !== null && now < deadline;
}
