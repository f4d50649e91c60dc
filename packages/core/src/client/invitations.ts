import type {
  AcceptInvitationInput,
  CreateInvitationsInput,
  InvitationResult,
  LinkPreview,
} from '../schemas/onboarding.ts';
import type { ApiClient } from './api-client.ts';

export async function createInvitations(
  api: ApiClient,
  input: CreateInvitationsInput,
): Promise<InvitationResult[]> {
  const response = await api.post<{ results: InvitationResult[] }>('/invitations', input);
  return response.data.results;
}

export async function resendInvitation(api: ApiClient, userId: string): Promise<void> {
  await api.post(`/invitations/${userId}/resend`, {});
}

export async function revokeInvitation(api: ApiClient, userId: string): Promise<void> {
  await api.delete(`/invitations/${userId}`);
}

export async function previewInvitation(api: ApiClient, token: string): Promise<LinkPreview> {
  const response = await api.post<LinkPreview>('/invitations/preview', { token });
  return response.data;
}

export async function acceptInvitation(api: ApiClient, input: AcceptInvitationInput): Promise<void> {
  await api.post('/invitations/accept', input);
}
