import sse from '@fastify/sse';
import { DomainError } from '../../errors.ts';
import type { Feature } from '../../feature.ts';
import { createDispatcher, refreshAccess } from './dispatcher.ts';
import { startChangeListener } from './listener.ts';
import { announceMonthChange } from './month-change.ts';
import { openStream } from './open-stream.ts';
import { StreamRegistry } from './stream-registry.ts';

const HEARTBEAT_INTERVAL_MS = 15_000;
const ACCESS_CHECK_INTERVAL_MS = 30_000;
const MONTH_CHECK_INTERVAL_MS = 5_000;

export const liveEventsFeature: Feature = {
  async registerRoutes(api, context) {
    await api.register(sse.default, { heartbeatInterval: HEARTBEAT_INTERVAL_MS });

    const registry = new StreamRegistry();
    const listener = await startChangeListener(context, {
      onChanges: createDispatcher(context, registry),
      onDisconnect: () => registry.listStreams().forEach((stream) => stream.close()),
    });
    const accessCheckTimer = setInterval(() => {
      refreshAccess(context, registry, registry.listStreams()).catch((error: unknown) => {
        context.logger.warn(error, 'Checking the access of event streams failed');
      });
    }, ACCESS_CHECK_INTERVAL_MS);
    let monthCheckTime = context.clock.now();
    const monthCheckTimer = setInterval(() => {
      const now = context.clock.now();
      announceMonthChange(registry.listStreams(), monthCheckTime, now);
      monthCheckTime = now;
    }, MONTH_CHECK_INTERVAL_MS);

    api.addHook('preClose', async () => {
      clearInterval(accessCheckTimer);
      clearInterval(monthCheckTimer);
      await listener.close();
    });

    api.get('/events', { sse: 'only' }, (request, reply) => {
      if (!listener.isListening())
        throw new DomainError('service_unavailable', 'Live events are unavailable; retry');
      openStream(registry, request.actor, reply);
    });
  },
};
