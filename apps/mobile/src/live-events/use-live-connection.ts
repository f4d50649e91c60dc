import { subscribeToLiveEvents } from '@corporate-card/core/client/live-events';
import type { LiveEvent } from '@corporate-card/core/live-events';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useAppLifecycleState } from '../app/use-app-lifecycle-state';
import { refetchQueries } from '../cache/query-client';
import type { Session } from '../session/session';
import { useSession } from '../session/SessionContext';

function connectToLiveEvents(session: Session): () => void {
  const { services, connectivityStore, queryClient } = session;
  let isFirstAttempt = true;

  function recordServerContact() {
    connectivityStore.setState({ isServerReachable: true, lastUpdatedAt: Date.now() });
  }

  function handleEvent(event: LiveEvent) {
    isFirstAttempt = false;
    recordServerContact();
    if (event.type === 'ready') session.refetchAll();
    if (event.type === 'invalidation') void refetchQueries(queryClient, [event.topic]);
    for (const listener of session.liveEventListeners) listener(event);
  }

  function handleConnectFailure() {
    connectivityStore.setState({ isServerReachable: false });
    // A proxy can block the event stream and still pass ordinary requests.
    if (isFirstAttempt) session.refetchAll();
    isFirstAttempt = false;
  }

  return subscribeToLiveEvents({
    baseUrl: services.configuration.apiUrl,
    fetch: services.network.streamingFetch,
    accessTokens: session.accessTokens,
    onEvent: handleEvent,
    onHeartbeat: recordServerContact,
    onConnectFailure: handleConnectFailure,
  });
}

/**
 * Keeps the event stream open while the app is in the foreground and the device has a connection.
 * Each new connection refetches all queries, because events are not replayed.
 */
export function useLiveConnection(): void {
  const session = useSession();
  const isDeviceConnected = useStore(session.connectivityStore, (state) => state.isDeviceConnected);
  const isInForeground = useAppLifecycleState() !== 'background';

  useEffect(() => {
    if (isDeviceConnected && isInForeground) return connectToLiveEvents(session);
  }, [session, isDeviceConnected, isInForeground]);
}
