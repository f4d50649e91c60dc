import { hasErrorCode } from '@corporate-card/core/client/api-error';
import { getProfile } from '@corporate-card/core/client/profile';
import type { Profile } from '@corporate-card/core/schemas/accounts';
import { queryOptions } from '@tanstack/react-query';
import { createContext, use } from 'react';
import { PROFILE_QUERY_KEY } from '../app/query-client';
import { api } from './session';

const REVIEW_POLL_INTERVAL_MS = 5000;

/** Returns null when nobody is signed in. */
async function findProfile(): Promise<Profile | null> {
  try {
    return await getProfile(api);
  } catch (error) {
    if (hasErrorCode(error, 'invalid_refresh_token', 'account_disabled')) return null;
    throw error;
  }
}

export const profileQuery = queryOptions({
  queryKey: PROFILE_QUERY_KEY,
  queryFn: findProfile,
  refetchInterval: ({ state }) => state.data?.company.status === 'under_review' && REVIEW_POLL_INTERVAL_MS,
});

export const ProfileContext = createContext<Profile | null>(null);

export function useProfile(): Profile {
  const profile = use(ProfileContext);
  if (!profile) throw new Error('useProfile requires a ProfileContext provider');
  return profile;
}
