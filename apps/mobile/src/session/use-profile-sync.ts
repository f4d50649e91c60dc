import { getProfile } from '@corporate-card/core/client/profile';
import { useQuery } from '@tanstack/react-query';
import { useRuntime } from '../app/runtime';
import { useSession } from './SessionContext';
import { useProfile } from './use-profile';

/** Copies each fetched profile into the session store, so that a changed role applies at once. */
export function useProfileSync(): void {
  const { api, endSignal } = useSession();
  const { sessionStore } = useRuntime();
  const storedProfile = useProfile();

  useQuery({
    queryKey: ['profile'],
    async queryFn({ signal }) {
      const profile = await getProfile(api);
      if (!signal.aborted && !endSignal.aborted) sessionStore.setState({ profile });
      return profile;
    },
    initialData: storedProfile,
    meta: { persist: false },
  });
}
