import type { Cashback } from '../schemas/cashback.ts';
import type { ApiClient } from './api-client.ts';

export async function getCashback(api: ApiClient): Promise<Cashback> {
  const response = await api.get<Cashback>('/cashback');
  return response.data;
}
