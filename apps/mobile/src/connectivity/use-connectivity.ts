import { useStore } from 'zustand';
import { useRuntime } from '../app/runtime';
import { selectConnectionStatus, type ConnectionStatus } from './connectivity-store';

export function useConnectionStatus(): ConnectionStatus {
  return useStore(useRuntime().connectivityStore, selectConnectionStatus);
}

export function useLastUpdatedAt(): number | null {
  return useStore(useRuntime().connectivityStore, (state) => state.lastUpdatedAt);
}
