import type { VerifyInput } from '../schemas/sign-in.ts';
import type { ApiClient } from './api-client.ts';

// In these calls the refresh token travels in an HttpOnly cookie, which scripts cannot read.

export async function startWebSession(api: ApiClient, input: VerifyInput): Promise<void> {
  await api.post('/auth/web/verify', input);
}

/** Returns a new access token. */
export async function refreshWebSession(api: ApiClient, requestId: string): Promise<string> {
  const response = await api.post<{ accessToken: string }>('/auth/web/refresh', { requestId });
  return response.data.accessToken;
}

export async function endWebSession(api: ApiClient): Promise<void> {
  await api.post('/auth/web/logout', {});
}
