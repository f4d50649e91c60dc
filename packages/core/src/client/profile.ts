import type { Profile } from '../schemas/accounts.ts';
import type { ApiClient } from './api-client.ts';

export async function getProfile(api: ApiClient): Promise<Profile> {
  const response = await api.get<Profile>('/me');
  return response.data;
}
