export interface XeroSettings {
  clientId: string;
  clientSecret: string;
  /** Secret from which the key for the stored tokens is derived. Changing it disconnects every company. */
  tokenEncryptionSecret: string;
  /** Origins, without a path. Default: Xero's own. */
  origins?: { login: string; identity: string; api: string };
  /** Default: 60 seconds. */
  requestTimeoutMs?: number;
}

const XERO_ORIGINS = {
  login: 'https://login.xero.com',
  identity: 'https://identity.xero.com',
  api: 'https://api.xero.com',
};

export function createXeroUrl(settings: XeroSettings, service: keyof typeof XERO_ORIGINS, path: string): URL {
  return new URL(path, (settings.origins ?? XERO_ORIGINS)[service]);
}
