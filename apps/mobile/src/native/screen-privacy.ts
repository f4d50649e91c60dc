import { randomUUID } from 'expo-crypto';
import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';
import type { ScreenPrivacyService } from '../services/screen-privacy';

const APP_SWITCHER_KEY = 'app-switcher';
const MAX_BLUR_INTENSITY = 1;

function setIosProtection(isEnabled: boolean): Promise<void> {
  return isEnabled
    ? ScreenCapture.enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
    : ScreenCapture.disableAppSwitcherProtectionAsync();
}

/** Android takes the app switcher's screenshot before JavaScript can cover the screen. FLAG_SECURE blanks it. */
function setAndroidProtection(isEnabled: boolean): Promise<void> {
  return isEnabled
    ? ScreenCapture.preventScreenCaptureAsync(APP_SWITCHER_KEY)
    : ScreenCapture.allowScreenCaptureAsync(APP_SWITCHER_KEY);
}

const setProtection = Platform.OS === 'ios' ? setIosProtection : setAndroidProtection;

export const screenPrivacy: ScreenPrivacyService = {
  async blockScreenCapture() {
    const key = randomUUID();
    await ScreenCapture.preventScreenCaptureAsync(key);
    return () => void ScreenCapture.allowScreenCaptureAsync(key);
  },
  setAppSwitcherProtection: (isEnabled) => void setProtection(isEnabled),
};
