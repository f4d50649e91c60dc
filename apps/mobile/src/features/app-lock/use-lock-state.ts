import { useEffect, useState } from 'react';
import { useServices } from '../../services/ServicesContext';

const BACKGROUND_TIMEOUT_MS = 5 * 60_000;

/** `cold_start`: locked, and not unlocked yet in this process. */
type LockState = 'cold_start' | 'locked' | 'unlocked';

/**
 * Only the time in the background counts. The camera, a permission dialog and a biometric prompt also
 * change the app's state, but not for five minutes.
 */
export function useLockState(isEnabled: boolean) {
  const { appLifecycle } = useServices();
  const [lockState, setLockState] = useState<LockState>(isEnabled ? 'cold_start' : 'unlocked');

  useEffect(() => {
    if (!isEnabled || lockState !== 'unlocked') return;
    let backgroundStartedAt: number | null = null;

    return appLifecycle.subscribe((state) => {
      if (state === 'background') backgroundStartedAt ??= Date.now();
      if (state !== 'active' || backgroundStartedAt === null) return;
      const backgroundDurationMs = Date.now() - backgroundStartedAt;
      backgroundStartedAt = null;
      // A negative duration means that somebody set the clock back.
      if (backgroundDurationMs >= BACKGROUND_TIMEOUT_MS || backgroundDurationMs < 0) setLockState('locked');
    });
  }, [appLifecycle, isEnabled, lockState]);

  return { lockState, unlock: () => setLockState('unlocked') };
}
