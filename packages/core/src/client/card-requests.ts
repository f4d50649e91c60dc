import type {
  ApproveCardRequestInput,
  CardRequest,
  CreateCardRequestInput,
  ListCardRequestsQuery,
  RejectCardRequestInput,
} from '../schemas/card-requests.ts';
import type { Page } from '../schemas/primitives.ts';
import type { ApiClient } from './api-client.ts';

export async function listCardRequests(
  api: ApiClient,
  query: Partial<ListCardRequestsQuery> = {},
): Promise<Page<CardRequest>> {
  const response = await api.get<Page<CardRequest>>('/requests', { params: query });
  return response.data;
}

export async function getCardRequest(api: ApiClient, id: string): Promise<CardRequest> {
  const response = await api.get<CardRequest>(`/requests/${id}`);
  return response.data;
}

export async function createCardRequest(api: ApiClient, input: CreateCardRequestInput): Promise<CardRequest> {
  const response = await api.post<CardRequest>('/requests', input);
  return response.data;
}

export async function withdrawCardRequest(api: ApiClient, id: string): Promise<CardRequest> {
  const response = await api.post<CardRequest>(`/requests/${id}/withdraw`, {});
  return response.data;
}

export async function approveCardRequest(
  api: ApiClient,
  id: string,
  input: ApproveCardRequestInput,
): Promise<CardRequest> {
  const response = await api.post<CardRequest>(`/requests/${id}/approve`, input);
  return response.data;
}

export async function rejectCardRequest(
  api: ApiClient,
  id: string,
  input: RejectCardRequestInput,
): Promise<CardRequest> {
  const response = await api.post<CardRequest>(`/requests/${id}/reject`, input);
  return response.data;
}
