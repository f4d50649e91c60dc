import { getProfile } from '@corporate-card/core/client/profile';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useRuntime } from '../app/runtime';
import { useApi } from './SessionContext';
import { useProfile } from './use-profile';

export const PROFILE_QUERY_KEY = ['profile'];

/** Copies each fetched profile into the session store, so that a changed role applies at once. */
export function useProfileSync(): void {
  const api = useApi();
  const { sessionStore } = useRuntime();
  const storedProfile = useProfile();
  const { data: profile } = useQuery({
    queryKey: PROFILE_QUERY_KEY,
    queryFn: () => getProfile(api),
    initialData: storedProfile,
    meta: { persist: false },
  });

  useEffect(() => {
    if (sessionStore.getState().profile !== null) sessionStore.setState({ profile });
  }, [sessionStore, profile]);
}
