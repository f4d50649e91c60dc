import type { InboxItem, InboxSummary } from '../schemas/inbox.ts';
import type { Page, PageQuery } from '../schemas/primitives.ts';
import type { ApiClient } from './api-client.ts';

export async function listInboxItems(
  api: ApiClient,
  query: Partial<PageQuery> = {},
): Promise<Page<InboxItem>> {
  const response = await api.get<Page<InboxItem>>('/inbox', { params: query });
  return response.data;
}

export async function getInboxSummary(api: ApiClient): Promise<InboxSummary> {
  const response = await api.get<InboxSummary>('/inbox/summary');
  return response.data;
}

export async function getInboxItem(api: ApiClient, receiptId: string): Promise<InboxItem> {
  const response = await api.get<InboxItem>(`/inbox/${receiptId}`);
  return response.data;
}

export async function attachInboxItem(
  api: ApiClient,
  receiptId: string,
  transactionId: string,
): Promise<InboxItem> {
  const response = await api.put<InboxItem>(`/inbox/${receiptId}/transaction`, { transactionId });
  return response.data;
}

/** Returns an attached receipt to the inbox. This is the Undo of an automatic match. */
export async function detachInboxItem(api: ApiClient, receiptId: string): Promise<InboxItem> {
  const response = await api.delete<InboxItem>(`/inbox/${receiptId}/transaction`);
  return response.data;
}
