import NetInfo from '@react-native-community/netinfo';
import { fetch } from 'expo/fetch';
import type { NetworkService } from '../services/network';

// The event stream shows whether the API is reachable; NetInfo's own probe would contact Google.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const network: NetworkService = {
  // Only XMLHttpRequest uploads `{ uri }` form parts and reports upload progress.
  httpTransport: { adapter: 'xhr' },
  streamingFetch: fetch,
  subscribe: (listener) => NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
};
