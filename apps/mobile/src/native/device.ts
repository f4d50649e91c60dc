import { nativeApplicationVersion } from 'expo-application';
import { randomUUID } from 'expo-crypto';
import { modelName } from 'expo-device';
import { getCalendars, getLocales } from 'expo-localization';
import { Platform } from 'react-native';
import type { DeviceService } from '../services/device';

const isIos = Platform.OS === 'ios';

export const device: DeviceService = {
  name: modelName ?? (isIos ? 'iPhone' : 'Android'),
  platform: isIos ? 'ios' : 'android',
  appVersion: nativeApplicationVersion ?? '',
  getLanguageCodes: () => getLocales().flatMap((locale) => locale.languageCode ?? []),
  getTimeZone: () => getCalendars()[0].timeZone ?? 'UTC',
  createUuid: randomUUID,
};
