import { useTestServer } from '@corporate-card/test/support/server';
import { expect, test } from 'vitest';

const server = useTestServer();

test('the OpenAPI document declares that a protected route requires the access token', async () => {
  const response = await server.anonymous.get('/openapi.json');

  expect(response.body.paths['/cards/{id}/lock'].post.security).toEqual([{ accessToken: [] }]);
});

test('the OpenAPI document declares status 204 for setting a PIN', async () => {
  const response = await server.anonymous.get('/openapi.json');

  expect(Object.keys(response.body.paths['/cards/{id}/pin'].post.responses)).toEqual(['204']);
});
