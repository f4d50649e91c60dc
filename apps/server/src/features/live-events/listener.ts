import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';
import type { ServerContext } from '../../context.ts';
import { NOTIFICATION_CHANNEL, type LiveChange } from './publisher.ts';

const RECONNECT_DELAY_MS = 500;

export interface ChangeListener {
  isListening: () => boolean;
  close: () => Promise<void>;
}

interface ListenerCallbacks {
  onChanges: (changes: LiveChange[]) => void;
  /** Notifications are lost until the listener has reconnected. */
  onDisconnect: () => void;
}

/** Resolves after the first connection attempt. */
export async function startChangeListener(
  { settings, logger }: ServerContext,
  { onChanges, onDisconnect }: ListenerCallbacks,
): Promise<ChangeListener> {
  const controller = new AbortController();
  const { signal } = controller;
  const firstAttempt = Promise.withResolvers<null>();
  let isListening = false;

  async function listenUntilDisconnected(): Promise<void> {
    const client = new pg.Client({
      connectionString: settings.databaseUrl,
      connectionTimeoutMillis: 5_000,
      keepAlive: true,
      keepAliveInitialDelayMillis: 10_000,
    });
    client.on('error', (error) =>
      logger.warn({ reason: error.message }, 'Live event listener lost its connection'),
    );
    client.on('notification', ({ payload = '[]' }) => onChanges(JSON.parse(payload) as LiveChange[]));
    try {
      await client.connect();
      await client.query(`listen ${NOTIFICATION_CHANNEL}`);
      isListening = true;
      firstAttempt.resolve(null);
      await once(client, 'end', { signal });
    } catch (error) {
      logger.debug(error, 'Live event listener stopped');
    }
    isListening = false;
    firstAttempt.resolve(null);
    onDisconnect();
    await client.end();
  }

  async function listenUntilClosed(): Promise<void> {
    await listenUntilDisconnected();
    while (!signal.aborted) {
      await sleep(RECONNECT_DELAY_MS);
      await listenUntilDisconnected();
    }
  }

  const completion = listenUntilClosed();
  await firstAttempt.promise;
  return {
    isListening: () => isListening,
    async close() {
      controller.abort();
      await completion;
    },
  };
}
