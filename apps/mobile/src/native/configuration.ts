import type { Configuration } from '../services/services';

function parseBaseUrl(name: string, value: string | undefined): string {
  if (!value) throw new Error(`${name} must be set when the app is bundled`);
  return value.trim().replace(/\/+$/, '');
}

/** Expo inlines `process.env.EXPO_PUBLIC_*` into the bundle. */
export function readConfiguration(): Configuration {
  const apiUrl = parseBaseUrl('EXPO_PUBLIC_API_URL', process.env.EXPO_PUBLIC_API_URL);
  const webUrl = parseBaseUrl('EXPO_PUBLIC_WEB_URL', process.env.EXPO_PUBLIC_WEB_URL ?? apiUrl);
  return { apiUrl, webUrl };
}
