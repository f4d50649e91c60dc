import * as Clipboard from 'expo-clipboard';
import { Linking } from 'react-native';
import type { Services } from '../services/services';
import { appLifecycle } from './app-lifecycle';
import { biometrics } from './biometrics';
import { readConfiguration } from './configuration';
import { deepLinks } from './deep-links';
import { device } from './device';
import { filePicker } from './file-picker';
import { files } from './files';
import { haptics } from './haptics';
import { imageCompressor } from './image-compressor';
import { network } from './network';
import { PdfView } from './PdfView';
import { push } from './push';
import { screenPrivacy } from './screen-privacy';
import { sheets } from './sheets';
import { secureStorage, storage } from './storage';
import { wallet } from './wallet';

export function createNativeServices(): Services {
  return {
    appLifecycle,
    biometrics,
    clipboard: {
      async copyText(text, options) {
        await Clipboard.setStringAsync(text, { android: options });
      },
    },
    configuration: readConfiguration(),
    deepLinks,
    device,
    filePicker,
    files,
    haptics,
    imageCompressor,
    links: {
      openUrl: (url) => void Linking.openURL(url),
      openSystemSettings: () => void Linking.openSettings(),
    },
    network,
    PdfView,
    push,
    screenPrivacy,
    secureStorage,
    sheets,
    storage,
    wallet,
  };
}
