import { z } from 'zod';

import { SECOND_MS } from '../common/calendar';
import type { EpochMs } from '../common/fields';

/** Applies to an exercise that has no programme item. */
export const DEFAULT_REST_SEC = 90;
export const REST_EXTENSION_SEC = 15;

/** Holds a deadline and no counter, so it stays correct while the app is suspended or killed. */
export const restTimerSchema = z.object({ endsAt: z.number(), durationSec: z.int() });
export type RestTimer = z.infer<typeof restTimerSchema>;

export function startRestTimer(durationSec: number, now: EpochMs): RestTimer | null {
  return durationSec === 0 ? null : { endsAt: now + durationSec * SECOND_MS, durationSec };
}

export function extendRestTimer({ endsAt, durationSec }: RestTimer): RestTimer {
  return {
    endsAt: endsAt + REST_EXTENSION_SEC * SECOND_MS,
    durationSec: durationSec + REST_EXTENSION_SEC,
  };
}

/** Returns whole seconds from 0 to `durationSec`, even if the clock was set back. */
export function getRemainingSec({ endsAt, durationSec }: RestTimer, now: EpochMs): number {
  return Math.min(Math.max(Math.ceil((endsAt - now) / SECOND_MS), 0), durationSec);
}
