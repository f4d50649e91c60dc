import type { Socket } from 'node:net';
import type { FastifyInstance } from 'fastify';

const SHUTDOWN_KEEP_ALIVE_TIMEOUT_MS = 1;

/**
 * Fastify closes only the connections that are idle between two requests. A busy one would delay the shutdown
 * by its keep-alive timeout, and one that a browser or a proxy opened in advance would block it.
 */
export function closeConnectionsOnShutdown(api: FastifyInstance): void {
  const sockets = new Set<Socket>();
  api.server.on('connection', (socket) => {
    sockets.add(socket);
    socket.once('close', () => sockets.delete(socket));
  });

  api.addHook('preClose', (done) => {
    api.server.keepAliveTimeout = SHUTDOWN_KEEP_ALIVE_TIMEOUT_MS;
    for (const socket of sockets) {
      if (socket.bytesRead === 0) socket.destroy();
    }
    // The server keeps listening until the other preClose hooks have finished.
    api.server.on('connection', (socket) => socket.destroy());
    done();
  });
}
