import { registerPushToken } from '@corporate-card/core/client/devices';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useRuntime } from '../../app/runtime';
import { useIsAppVisible } from '../../app/use-is-app-visible';
import type { Session } from '../../session/session';
import { useSession } from '../../session/SessionContext';
import { usePushPermission } from './use-push-permission';

const REGISTERED_TOKEN_KEY = 'registered-push-token';

async function registerChangedToken({ api, cacheStorage, services }: Session): Promise<string> {
  const pushToken = await services.push.getToken();
  if (cacheStorage.getItem(REGISTERED_TOKEN_KEY) !== pushToken.token) {
    await registerPushToken(api, pushToken);
    cacheStorage.setItem(REGISTERED_TOKEN_KEY, pushToken.token);
  }
  return pushToken.token;
}

/** Requests the permission once per installation, and keeps the server's copy of the push token current. */
export function usePushRegistration(): void {
  const session = useSession();
  const { preferencesStore } = useRuntime();
  const isAppVisible = useIsAppVisible();
  const { permission, requestPermission } = usePushPermission();

  useEffect(() => {
    const { hasRequestedPushPermission } = preferencesStore.getState();
    if (!isAppVisible || permission !== 'undetermined' || hasRequestedPushPermission) return;
    preferencesStore.setState({ hasRequestedPushPermission: true });
    requestPermission();
  }, [isAppVisible, permission, preferencesStore, requestPermission]);

  // As a query it runs again on each foreground and reconnect, which covers a failure and a new token.
  useQuery({
    queryKey: ['push-registration'],
    queryFn: () => registerChangedToken(session),
    enabled: permission === 'granted',
    meta: { persist: false },
  });
}
