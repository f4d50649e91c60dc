/** `inactive` occurs on iOS only: in the app switcher, and under a system prompt. */
export type AppLifecycleState = 'active' | 'inactive' | 'background';

export interface AppLifecycleService {
  getState: () => AppLifecycleState;
  subscribe: (listener: (state: AppLifecycleState) => void) => () => void;
  hideSplashScreen: () => void;
}
