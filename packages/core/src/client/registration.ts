import type { LinkPreview, PasswordLinkInput, RegistrationInput } from '../schemas/onboarding.ts';
import type { ApiClient } from './api-client.ts';

export async function submitRegistration(api: ApiClient, input: RegistrationInput): Promise<void> {
  await api.post('/registrations', input);
}

export async function previewRegistration(api: ApiClient, token: string): Promise<LinkPreview> {
  const response = await api.post<LinkPreview>('/registrations/preview', { token });
  return response.data;
}

export async function confirmRegistration(api: ApiClient, input: PasswordLinkInput): Promise<void> {
  await api.post('/registrations/confirm', input);
}
