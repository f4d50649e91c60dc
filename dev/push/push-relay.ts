import Fastify from 'fastify';
import type { FakePushSender, SentPush } from './fake-push-sender.ts';

/** Streams the pushes of a device token to the browser preview at `GET /:token`, on a free loopback port. */
export async function startPushRelay(pushSender: FakePushSender, allowedOrigins: string[]) {
  const server = Fastify({ forceCloseConnections: true });

  server.get<{ Params: { token: string } }>('/:token', ({ headers, params }, reply) => {
    if (!allowedOrigins.includes(headers.origin ?? '')) return reply.code(403).send();

    const response = reply.hijack().raw;
    response.writeHead(200, {
      'content-type': 'text/event-stream',
      'access-control-allow-origin': headers.origin,
    });
    response.flushHeaders();

    function relayPush(push: SentPush) {
      if (push.token === params.token) response.write(`data: ${JSON.stringify(push)}\n\n`);
    }
    pushSender.listeners.add(relayPush);
    response.on('close', () => pushSender.listeners.delete(relayPush));
  });

  return { url: await server.listen({ host: '127.0.0.1', port: 0 }), close: () => server.close() };
}
