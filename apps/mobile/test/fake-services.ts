import { randomUUID } from 'node:crypto';
import { Platform } from 'react-native';
import { createFakeAppLifecycle } from '../../../dev/preview/fakes/fake-app-lifecycle';
import { createFakeBiometrics } from '../../../dev/preview/fakes/fake-biometrics';
import { createFakeDeepLinks } from '../../../dev/preview/fakes/fake-deep-links';
import { createFakePush } from '../../../dev/preview/fakes/fake-push';
import { createFakeScreenPrivacy } from '../../../dev/preview/fakes/fake-screen-privacy';
import { createFakeWallet } from '../../../dev/preview/fakes/fake-wallet';
import { sheets } from '../src/native/sheets';
import { createFakeFileServices } from './fake-files';
import { createFakeNetwork } from './fake-network';
import { createFakeStorage, createMemoryStore } from './fake-storage';
import { server } from './test-server';

/** The services of one phone. They keep their state when the app restarts. */
export function createFakeServices({ languageCode = 'en', timeZone = 'Europe/Berlin' } = {}) {
  return {
    appLifecycle: createFakeAppLifecycle(),
    biometrics: createFakeBiometrics(createMemoryStore()),
    clipboard: { copyText: jest.fn(() => Promise.resolve()) },
    configuration: { apiUrl: server.apiUrl },
    deepLinks: createFakeDeepLinks(),
    device: {
      name: 'Test phone',
      platform: Platform.OS,
      appVersion: '1.0.0',
      getLanguageCodes: () => [languageCode],
      getTimeZone: () => timeZone,
      createUuid: randomUUID,
    },
    ...createFakeFileServices(),
    haptics: { play: jest.fn() },
    links: { openUrl: jest.fn(), openSystemSettings: jest.fn() },
    network: createFakeNetwork(),
    push: createFakePush(Platform.OS),
    screenPrivacy: createFakeScreenPrivacy(),
    secureStorage: createMemoryStore(),
    sheets,
    storage: createFakeStorage(),
    wallet: createFakeWallet(Platform.OS),
  };
}
