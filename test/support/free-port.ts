import { once } from 'node:events';
import { createServer } from 'node:net';

/** For a server that must know its own address before it starts. */
export async function findFreePort() {
  const listener = createServer().listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const { port } = listener.address();
  await once(listener.close(), 'close');
  return port;
}
