import { once } from 'node:events';
import { connect } from 'node:net';
import { text } from 'node:stream/consumers';
import { expect, test, vi } from 'vitest';
import { createLogger } from '../logger.ts';
import { createApi } from './api.ts';

test('closes a keep-alive connection after finishing its request during shutdown', async () => {
  const api = createApi(createLogger('silent'));
  const { promise: responseBody, resolve: resolveBody } = Promise.withResolvers();
  api.get('/', () => responseBody);
  await api.listen({ host: '127.0.0.1', port: 0 });
  const socket = connect(api.server.address().port, '127.0.0.1');
  socket.write('GET / HTTP/1.1\r\nHost: localhost\r\n\r\n');
  await once(api.server, 'request');

  const closing = api.close();
  await vi.waitUntil(() => !api.server.listening);
  resolveBody('finished');

  expect(await text(socket)).toMatch(/^HTTP\/1.1 200 OK.*finished$/s);
  await closing;
}, 20_000);

test('closes a connection that has sent no request', async () => {
  const api = createApi(createLogger('silent'));
  await api.listen({ host: '127.0.0.1', port: 0 });
  const socket = connect(api.server.address().port, '127.0.0.1');
  await once(api.server, 'connection');

  const closing = api.close();

  expect(await text(socket)).toBe('');
  await closing;
}, 20_000);

test('closes a connection that opens during shutdown', async () => {
  const api = createApi(createLogger('silent'));
  let response;
  api.addHook('preClose', async () => {
    response = text(connect(api.server.address().port, '127.0.0.1'));
    await once(api.server, 'connection');
  });
  await api.listen({ host: '127.0.0.1', port: 0 });

  await api.close();

  expect(await response).toBe('');
}, 20_000);
