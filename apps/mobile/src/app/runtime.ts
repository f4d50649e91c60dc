import { selectLocale } from '@corporate-card/core/locales';
import { createConnectivityStore } from '../connectivity/connectivity-store';
import { createDeepLinkStore } from '../features/deep-links/deep-link-store';
import { createI18n } from '../i18n/i18n';
import { createPreferencesStore } from '../preferences/preferences-store';
import type { Services } from '../services/services';
import { createAppApiClient } from '../session/api-client';
import { createSessionStore } from '../session/session-store';
import { createRequiredContext } from './required-context';

/** Creates the state that lives from the start of the app process to its end. */
export function createRuntime(services: Services) {
  const appStorage = services.storage.openStore('app');
  const preferencesStore = createPreferencesStore(appStorage);
  const locale = preferencesStore.getState().locale ?? selectLocale(services.device.getLanguageCodes());

  return {
    services,
    preferencesStore,
    sessionStore: createSessionStore(appStorage, services.secureStorage),
    connectivityStore: createConnectivityStore(appStorage),
    deepLinkStore: createDeepLinkStore(),
    i18n: createI18n(locale),
    /** For the routes that need no access token. */
    publicApi: createAppApiClient(services),
  };
}

export type Runtime = ReturnType<typeof createRuntime>;

export const [RuntimeContext, useRuntime] = createRequiredContext<Runtime>('RuntimeContext');
