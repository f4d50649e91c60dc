import type { Profile } from '@corporate-card/core/schemas/accounts';
import { useIsRestoring } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useEffect, useState, type PropsWithChildren } from 'react';
import { useRuntime } from '../app/runtime';
import { createPersistOptions } from '../cache/query-persistence';
import { createSession } from './session';
import { SessionContext } from './SessionContext';
import { ProfileContext } from './use-profile';

/** Restoring reads local storage only. Waiting for it avoids one frame of skeletons. */
function RestoredCacheGate({ children }: PropsWithChildren) {
  return useIsRestoring() ? null : children;
}

export function SessionProvider({ profile, children }: PropsWithChildren<{ profile: Profile }>) {
  const runtime = useRuntime();
  const [session] = useState(() => createSession(runtime, profile.user.id));
  const [persistOptions] = useState(() =>
    createPersistOptions(session.cacheStorage, runtime.services.device.appVersion),
  );

  useEffect(() => () => session.queryClient.clear(), [session]);

  return (
    <SessionContext value={session}>
      <ProfileContext value={profile}>
        <PersistQueryClientProvider client={session.queryClient} persistOptions={persistOptions}>
          <RestoredCacheGate>{children}</RestoredCacheGate>
        </PersistQueryClientProvider>
      </ProfileContext>
    </SessionContext>
  );
}
