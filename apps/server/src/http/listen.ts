import type { AddressInfo } from 'node:net';
import { StartupError } from '../errors.ts';
import type { Api } from './api.ts';

/** Returns the bound port, which differs from `port` if that is 0. */
export async function listenOrFail(api: Api, host: string, port: number): Promise<number> {
  await api.ready();
  try {
    await api.listen({ host, port });
  } catch (cause) {
    throw new StartupError(`Cannot listen on ${host}:${port} (${(cause as Error).message}).`, { cause });
  }
  return (api.server.address() as AddressInfo).port;
}
