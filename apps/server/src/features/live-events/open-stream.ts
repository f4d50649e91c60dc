import type { FastifyReply } from 'fastify';
import type { Actor } from '../access/actor.ts';
import type { EventStream, StreamRegistry } from './stream-registry.ts';

const MAX_STREAMS_PER_USER = 20;
const MAX_BUFFERED_BYTES = 1024 * 1024;

/** Turns `reply` into an event stream. At MAX_STREAMS_PER_USER, it replaces the user's oldest stream. */
export function openStream(registry: StreamRegistry, actor: Actor, reply: FastifyReply): void {
  const stream: EventStream = {
    actor,
    sendEvent(event) {
      // Drop a client that does not read, instead of buffering for it without bound.
      if (reply.raw.writableLength > MAX_BUFFERED_BYTES) reply.raw.destroy();
      else reply.sse.send({ event: event.type, data: event }).catch(stream.close);
    },
    close() {
      registry.removeStream(stream);
      reply.sse.close();
    },
  };
  const userStreams = registry.listUserStreams(actor.userId);
  if (userStreams.length >= MAX_STREAMS_PER_USER) userStreams[0]?.close();
  reply.sse.keepAlive();
  reply.sse.onClose(() => registry.removeStream(stream));
  registry.addStream(stream);
  stream.sendEvent({ type: 'ready' });
}
