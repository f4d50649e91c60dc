import type { Perk } from '../schemas/perks.ts';
import type { Page } from '../schemas/primitives.ts';
import type { ApiClient } from './api-client.ts';

export async function listPerks(api: ApiClient): Promise<Perk[]> {
  const response = await api.get<Page<Perk>>('/perks');
  return response.data.items;
}
