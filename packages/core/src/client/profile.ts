import type { Profile } from '../schemas/accounts.ts';
import type { ChangePasswordInput, UpdateProfileInput } from '../schemas/profile.ts';
import type { ApiClient } from './api-client.ts';

export async function getProfile(api: ApiClient): Promise<Profile> {
  const response = await api.get<Profile>('/me');
  return response.data;
}

export async function updateProfile(api: ApiClient, input: UpdateProfileInput): Promise<Profile> {
  const response = await api.patch<Profile>('/me', input);
  return response.data;
}

export async function changePassword(api: ApiClient, input: ChangePasswordInput): Promise<void> {
  await api.post('/me/password', input);
}

export async function verifyPassword(api: ApiClient, password: string): Promise<void> {
  await api.post('/me/password/verify', { password });
}
