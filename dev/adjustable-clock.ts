import type { Clock } from '@corporate-card/server/clock';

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
