import { randomInt } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:net';

// Below the ephemeral range, where any listen(0) could take a port before its server binds it.
const MIN_PORT = 20_000;
const MAX_PORT = 32_000;

async function isPortFree(port: number): Promise<boolean> {
  const server = createServer().listen(port, '127.0.0.1');
  try {
    await once(server, 'listening');
  } catch (error) {
    if (error.code === 'EADDRINUSE') return false;
    throw error;
  }
  await once(server.close(), 'close');
  return true;
}

/** Returns `count` distinct ports, for a server that must know its own address before it starts. */
export async function findFreePorts(count: number): Promise<number[]> {
  const ports = new Set<number>();
  while (ports.size < count) {
    const port = randomInt(MIN_PORT, MAX_PORT);
    if (await isPortFree(port)) ports.add(port);
  }
  return [...ports];
}

export async function findFreePort() {
  const [port] = await findFreePorts(1);
  return port;
}
