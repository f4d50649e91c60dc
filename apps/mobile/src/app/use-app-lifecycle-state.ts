import { useSyncExternalStore } from 'react';
import type { AppLifecycleState } from '../services/app-lifecycle';
import { useServices } from '../services/ServicesContext';

export function useAppLifecycleState(): AppLifecycleState {
  const { appLifecycle } = useServices();
  return useSyncExternalStore(appLifecycle.subscribe, appLifecycle.getState);
}
