import type { WalletProvisioning, WalletRequest } from '../schemas/cards.ts';
import type { ApiClient } from './api-client.ts';

export async function createWalletProvisioning(
  api: ApiClient,
  cardId: string,
  request: WalletRequest,
): Promise<WalletProvisioning> {
  const response = await api.post<WalletProvisioning>(`/cards/${cardId}/wallet`, request);
  return response.data;
}
