import { revokeSession } from '@corporate-card/core/client/sign-in';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useRuntime, type Runtime } from '../app/runtime';
import { useAppLifecycleState } from '../app/use-app-lifecycle-state';
import { useConnectionStatus } from '../connectivity/use-connectivity';

async function revokeRefreshToken({ publicApi, sessionStore }: Runtime, refreshToken: string): Promise<void> {
  await revokeSession(publicApi, refreshToken);
  sessionStore.setState((state) => ({
    unrevokedRefreshTokens: state.unrevokedRefreshTokens.filter((token) => token !== refreshToken),
  }));
}

/** Revokes signed-out sessions, and with them their push tokens. A failure is retried on reconnect or foreground. */
export function useSessionRevocation(): void {
  const runtime = useRuntime();
  const refreshToken = useStore(runtime.sessionStore, (state) => state.unrevokedRefreshTokens[0]);
  const isOnline = useConnectionStatus() === 'online';
  const isActive = useAppLifecycleState() === 'active';

  useEffect(() => {
    if (refreshToken && isOnline && isActive)
      revokeRefreshToken(runtime, refreshToken).catch(() => undefined);
  }, [runtime, refreshToken, isOnline, isActive]);
}
