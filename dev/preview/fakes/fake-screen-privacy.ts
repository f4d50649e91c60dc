import type { ScreenPrivacyService } from '@corporate-card/mobile/src/services/screen-privacy';

interface FakeScreenPrivacy extends ScreenPrivacyService {
  captureBlockCount: number;
  isAppSwitcherProtected: boolean;
}

export function createFakeScreenPrivacy(): FakeScreenPrivacy {
  const screenPrivacy: FakeScreenPrivacy = {
    captureBlockCount: 0,
    isAppSwitcherProtected: false,
    blockScreenCapture() {
      screenPrivacy.captureBlockCount += 1;
      return Promise.resolve(() => {
        screenPrivacy.captureBlockCount -= 1;
      });
    },
    setAppSwitcherProtection(isEnabled) {
      screenPrivacy.isAppSwitcherProtected = isEnabled;
    },
  };
  return screenPrivacy;
}
