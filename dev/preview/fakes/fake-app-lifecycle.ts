import type {
  AppLifecycleService,
  AppLifecycleState,
} from '@corporate-card/mobile/src/services/app-lifecycle';

interface FakeAppLifecycle extends AppLifecycleService {
  setState: (state: AppLifecycleState) => void;
}

export function createFakeAppLifecycle(): FakeAppLifecycle {
  const listeners = new Set<(state: AppLifecycleState) => void>();
  let currentState: AppLifecycleState = 'active';

  return {
    getState: () => currentState,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    hideSplashScreen: () => undefined,
    setState(state) {
      currentState = state;
      for (const listener of listeners) listener(state);
    },
  };
}
