import type { ForwardingAddress } from '../schemas/forwarding-address.ts';
import type { ApiClient } from './api-client.ts';

export async function getForwardingAddress(api: ApiClient): Promise<ForwardingAddress> {
  const response = await api.get<ForwardingAddress>('/me/forwarding-address');
  return response.data;
}

export async function replaceForwardingAddress(api: ApiClient): Promise<ForwardingAddress> {
  const response = await api.post<ForwardingAddress>('/me/forwarding-address/replace', {});
  return response.data;
}
