import type { LinkPreview, PasswordLinkInput } from '../schemas/onboarding.ts';
import type { ApiClient } from './api-client.ts';

export async function requestPasswordReset(api: ApiClient, email: string): Promise<void> {
  await api.post('/password-resets', { email });
}

export async function previewPasswordReset(api: ApiClient, token: string): Promise<LinkPreview> {
  const response = await api.post<LinkPreview>('/password-resets/preview', { token });
  return response.data;
}

export async function confirmPasswordReset(api: ApiClient, input: PasswordLinkInput): Promise<void> {
  await api.post('/password-resets/confirm', input);
}
