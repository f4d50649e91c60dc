import type { NetworkService } from '@corporate-card/mobile/src/services/network';
import type { Services } from '@corporate-card/mobile/src/services/services';
import type { KeyValueStore } from '@corporate-card/mobile/src/services/storage';
import { createBrowserFilePicker } from './browser-file-picker';
import { files, imageCompressor } from './browser-files';
import { browserSheets } from './browser-sheets';
import { BrowserPdfView } from './BrowserPdfView';
import { createFakeAppLifecycle } from './fakes/fake-app-lifecycle';
import { createFakeBiometrics } from './fakes/fake-biometrics';
import { createFakeDeepLinks } from './fakes/fake-deep-links';
import { createFakePush } from './fakes/fake-push';
import { createFakeScreenPrivacy } from './fakes/fake-screen-privacy';
import { createFakeWallet } from './fakes/fake-wallet';

const DEFAULT_API_URL = 'http://127.0.0.1:4000';

function openLocalStorageStore(name: string): KeyValueStore {
  const prefix = `${name}/`;
  return {
    getItem: (key) => localStorage.getItem(prefix + key),
    setItem: (key, value) => localStorage.setItem(prefix + key, value),
    removeItem: (key) => localStorage.removeItem(prefix + key),
    clear() {
      for (const key of Object.keys(localStorage)) {
        if (key.startsWith(prefix)) localStorage.removeItem(key);
      }
    },
  };
}

const network: NetworkService = {
  httpTransport: { adapter: 'xhr' },
  streamingFetch: (url, init) => fetch(url, init),
  subscribe(listener) {
    const subscription = new AbortController();
    const notifyListener = () => listener(navigator.onLine);
    window.addEventListener('online', notifyListener, { signal: subscription.signal });
    window.addEventListener('offline', notifyListener, { signal: subscription.signal });
    notifyListener();
    return () => subscription.abort();
  },
};

export function createBrowserServices() {
  // A static export serves any server: the screenshot tours store its address.
  const apiUrl = localStorage.getItem('apiUrl') ?? process.env.EXPO_PUBLIC_API_URL ?? DEFAULT_API_URL;
  return {
    appLifecycle: createFakeAppLifecycle(),
    biometrics: createFakeBiometrics(openLocalStorageStore('keychain')),
    clipboard: { copyText: (text) => navigator.clipboard.writeText(text) },
    configuration: { apiUrl },
    deepLinks: createFakeDeepLinks(new URLSearchParams(window.location.search).get('link')),
    device: {
      name: 'Browser preview',
      platform: 'ios',
      appVersion: '1.0.0',
      getLanguageCodes: () => navigator.languages.map((tag) => new Intl.Locale(tag).language),
      getTimeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
      createUuid: () => crypto.randomUUID(),
    },
    filePicker: createBrowserFilePicker(),
    files,
    haptics: { play: () => undefined },
    imageCompressor,
    links: {
      openUrl: (url) => void window.open(url, '_blank', 'noopener'),
      openSystemSettings: () => window.alert('A phone opens its system settings here.'),
    },
    network,
    PdfView: BrowserPdfView,
    push: createFakePush('ios'),
    screenPrivacy: createFakeScreenPrivacy(),
    secureStorage: openLocalStorageStore('secure'),
    sheets: browserSheets,
    storage: { openStore: openLocalStorageStore },
    wallet: createFakeWallet('ios'),
  } satisfies Services;
}
