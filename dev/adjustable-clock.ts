import type { Clock } from '@corporate-card/server/clock';
import type { StateStore } from './state-store.ts';

const OFFSET_KEY = 'clockOffsetMs';

export interface AdjustableClock extends Clock {
  /** The clock keeps running from the new time. */
  set: (now: Date | string) => void;
  reset: () => void;
}

export function createAdjustableClock(): AdjustableClock {
  let offsetMs = 0;
  return {
    now: () => new Date(Date.now() + offsetMs),
    set(now) {
      offsetMs = new Date(now).getTime() - Date.now();
    },
    reset() {
      offsetMs = 0;
    },
  };
}

/** Without the stored offset, a restart would set the clock back before data that exists already. */
export function saveClockOffset(clock: Clock, stateStore: StateStore): Promise<void> {
  return stateStore.setValue(OFFSET_KEY, clock.now().getTime() - Date.now());
}

export async function restoreClockOffset(clock: AdjustableClock, stateStore: StateStore): Promise<void> {
  const offsetMs = (await stateStore.getValue<number>(OFFSET_KEY)) ?? 0;
  clock.set(new Date(Date.now() + offsetMs));
}
