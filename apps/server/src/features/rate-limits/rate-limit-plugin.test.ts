import { advanceClock } from '@corporate-card/test/support/clock';
import { useTestServer } from '@corporate-card/test/support/server';
import { beforeEach, expect, test } from 'vitest';
import { MINUTE_MS } from '../../durations.ts';
import { createApi } from '../../http/api.ts';
import { registerRateLimits } from './rate-limit-plugin.ts';

const server = useTestServer();

beforeEach(async () => {
  await server.context.database.deleteFrom('rateLimitCounters').execute();
});

/** Each of its two routes allows one request a minute. */
async function createInstance() {
  const api = createApi(server.context.logger);
  await registerRateLimits(api, server.context);
  for (const path of ['/first', '/second']) {
    api.get(path, { config: { rateLimit: { max: 1, timeWindow: MINUTE_MS } } }, () => ({}));
  }
  return api;
}

async function createExhaustedInstance() {
  const api = await createInstance();
  await api.inject('/first');
  return api;
}

test('shares a limit between server instances', async () => {
  await createExhaustedInstance();

  const response = await (await createInstance()).inject('/first');

  expect(response.statusCode).toBe(429);
  expect(response.json().code).toBe('rate_limited');
});

test('counts each route separately', async () => {
  const api = await createExhaustedInstance();

  expect((await api.inject('/second')).statusCode).toBe(200);
});

test('counts each address separately', async () => {
  const api = await createExhaustedInstance();

  expect((await api.inject({ url: '/first', remoteAddress: '203.0.113.7' })).statusCode).toBe(200);
});

test('starts a new window by the injected clock', async () => {
  const api = await createExhaustedInstance();

  advanceClock(server, MINUTE_MS);

  expect((await api.inject('/first')).statusCode).toBe(200);
});

test('deletes expired counters', async () => {
  await createExhaustedInstance();

  advanceClock(server, MINUTE_MS);
  await server.runJobs();

  expect(await server.context.database.selectFrom('rateLimitCounters').select('key').execute()).toEqual([]);
});
