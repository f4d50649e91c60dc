import * as SplashScreen from 'expo-splash-screen';
import { AppState } from 'react-native';
import type { AppLifecycleService, AppLifecycleState } from '../services/app-lifecycle';

void SplashScreen.preventAutoHideAsync();

function getState(): AppLifecycleState {
  const state = AppState.currentState;
  return state === 'background' || state === 'inactive' ? state : 'active';
}

export const appLifecycle: AppLifecycleService = {
  getState,
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', () => listener(getState()));
    return () => subscription.remove();
  },
  hideSplashScreen: SplashScreen.hide,
};
