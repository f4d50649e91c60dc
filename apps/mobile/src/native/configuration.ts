import type { Configuration } from '../services/services';

/** Expo inlines `process.env.EXPO_PUBLIC_*` into the bundle. */
export function readConfiguration(): Configuration {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL must be set when the app is bundled');
  return { apiUrl: apiUrl.trim().replace(/\/+$/, '') };
}
