import { useEffect, useState } from 'react';

const TICK_INTERVAL_MS = 250;

function calculateSecondsUntil(deadline: number): number {
  return Math.max(0, Math.ceil((deadline - Date.now()) / 1000));
}

/** Counts down to `deadline`, in epoch milliseconds. Reads the clock, so suspended timers lose no time. */
export function useSecondsUntil(deadline: number): number {
  const [seconds, setSeconds] = useState(() => calculateSecondsUntil(deadline));

  useEffect(() => {
    const interval = setInterval(() => {
      const remainingSeconds = calculateSecondsUntil(deadline);
      setSeconds(remainingSeconds);
      if (remainingSeconds === 0) clearInterval(interval);
    }, TICK_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [deadline]);

  return seconds;
}
