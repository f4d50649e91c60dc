import { createStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { KeyValueStorage } from '../services/storage';

export type ConnectionStatus = 'online' | 'offline' | 'unreachable';

interface ConnectivityState {
  isDeviceConnected: boolean;
  /** False from a failed attempt to open the event stream until the next successful one. */
  isServerReachable: boolean;
  /** When the event stream last showed that the data is current, in epoch milliseconds. */
  lastUpdatedAt: number | null;
}

export function createConnectivityStore(storage: KeyValueStorage) {
  return createStore<ConnectivityState>()(
    persist(
      (): ConnectivityState => ({ isDeviceConnected: true, isServerReachable: true, lastUpdatedAt: null }),
      {
        name: 'connectivity',
        version: 1,
        storage: createJSONStorage(() => storage),
        partialize: ({ lastUpdatedAt }) => ({ lastUpdatedAt }),
      },
    ),
  );
}

export type ConnectivityStore = ReturnType<typeof createConnectivityStore>;

export function selectConnectionStatus(state: ConnectivityState): ConnectionStatus {
  if (!state.isDeviceConnected) return 'offline';
  return state.isServerReachable ? 'online' : 'unreachable';
}
