import type { CardAuditEvent } from '../schemas/audit-events.ts';
import type {
  Card,
  IssueCardInput,
  IssuerStatus,
  ListCardsQuery,
  LockCardInput,
  ReplaceCardInput,
  TerminatedReason,
  UpdateCardInput,
} from '../schemas/cards.ts';
import type { Page, PageQuery } from '../schemas/primitives.ts';
import type { ApiClient } from './api-client.ts';

export async function listCards(api: ApiClient, query: Partial<ListCardsQuery>): Promise<Page<Card>> {
  const response = await api.get<Page<Card>>('/cards', { params: query });
  return response.data;
}

export async function getCard(api: ApiClient, cardId: string): Promise<Card> {
  const response = await api.get<Card>(`/cards/${cardId}`);
  return response.data;
}

export async function issueCard(api: ApiClient, input: IssueCardInput): Promise<Card> {
  const response = await api.post<Card>('/cards', input);
  return response.data;
}

export async function updateCard(api: ApiClient, cardId: string, input: UpdateCardInput): Promise<Card> {
  const response = await api.patch<Card>(`/cards/${cardId}`, input);
  return response.data;
}

export async function lockCard(api: ApiClient, cardId: string, input: LockCardInput = {}): Promise<Card> {
  const response = await api.post<Card>(`/cards/${cardId}/lock`, input);
  return response.data;
}

export async function unlockCard(api: ApiClient, cardId: string): Promise<Card> {
  const response = await api.post<Card>(`/cards/${cardId}/unlock`, {});
  return response.data;
}

export async function terminateCard(api: ApiClient, cardId: string, reason: TerminatedReason): Promise<Card> {
  const response = await api.post<Card>(`/cards/${cardId}/terminate`, { reason });
  return response.data;
}

/** Returns the new card. */
export async function replaceCard(api: ApiClient, cardId: string, input: ReplaceCardInput): Promise<Card> {
  const response = await api.post<Card>(`/cards/${cardId}/replacement`, input);
  return response.data;
}

export async function activateCard(api: ApiClient, cardId: string, last4: string): Promise<Card> {
  const response = await api.post<Card>(`/cards/${cardId}/activate`, { last4 });
  return response.data;
}

export async function setCardPin(
  api: ApiClient,
  cardId: string,
  input: { pin: string; deviceSecret: string },
): Promise<void> {
  await api.post(`/cards/${cardId}/pin`, input);
}

export async function listCardHistory(
  api: ApiClient,
  cardId: string,
  query: Partial<PageQuery>,
): Promise<Page<CardAuditEvent>> {
  const response = await api.get<Page<CardAuditEvent>>(`/cards/${cardId}/history`, { params: query });
  return response.data;
}

export async function getIssuerStatus(api: ApiClient): Promise<IssuerStatus> {
  const response = await api.get<IssuerStatus>('/issuer/status');
  return response.data;
}
