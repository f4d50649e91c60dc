import type {
  Device,
  EnrollDeviceSecretInput,
  EnrolledDeviceSecret,
  PushTokenInput,
} from '../schemas/devices.ts';
import type { Page } from '../schemas/primitives.ts';
import type { ApiClient } from './api-client.ts';

export async function listDevices(api: ApiClient): Promise<Device[]> {
  const response = await api.get<Page<Device>>('/devices');
  return response.data.items;
}

export async function signOutDevice(api: ApiClient, deviceId: string): Promise<void> {
  await api.delete(`/devices/${deviceId}`);
}

export async function enrollDeviceSecret(api: ApiClient, input: EnrollDeviceSecretInput): Promise<string> {
  const response = await api.post<EnrolledDeviceSecret>('/devices/secret', input);
  return response.data.deviceSecret;
}

export async function registerPushToken(api: ApiClient, input: PushTokenInput): Promise<void> {
  await api.put('/devices/push-token', input);
}
