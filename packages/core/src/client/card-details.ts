import type { CardDetails } from '../schemas/cards.ts';
import type { ApiClient } from './api-client.ts';

export async function revealCardDetails(
  api: ApiClient,
  cardId: string,
  deviceSecret: string,
): Promise<CardDetails> {
  const response = await api.post<CardDetails>(`/cards/${cardId}/details`, { deviceSecret });
  return response.data;
}
