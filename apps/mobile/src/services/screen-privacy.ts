export interface ScreenPrivacyService {
  /** Blocks screenshots and screen recordings until the result's callback is called. */
  blockScreenCapture: () => Promise<() => void>;
  /** Makes the system hide the app's content in the app switcher. On Android this also blocks screenshots. */
  setAppSwitcherProtection: (isEnabled: boolean) => void;
}
