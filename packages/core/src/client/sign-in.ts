import type {
  Challenge,
  LoginInput,
  RefreshInput,
  Tokens,
  VerifiedSession,
  VerifyInput,
} from '../schemas/sign-in.ts';
import type { ApiClient } from './api-client.ts';

export async function requestSignInCode(api: ApiClient, input: LoginInput): Promise<Challenge> {
  const response = await api.post<Challenge>('/auth/login', input);
  return response.data;
}

export async function verifySignInCode(api: ApiClient, input: VerifyInput): Promise<VerifiedSession> {
  const response = await api.post<VerifiedSession>('/auth/verify', input);
  return response.data;
}

export async function refreshSession(api: ApiClient, input: RefreshInput): Promise<Tokens> {
  const response = await api.post<Tokens>('/auth/refresh', input);
  return response.data;
}

export async function revokeSession(api: ApiClient, refreshToken: string): Promise<void> {
  await api.post('/auth/logout', { refreshToken });
}
