import { useTestServer } from '@corporate-card/test/support/server';
import { expect, test } from 'vitest';

const server = useTestServer();

test.each([
  { name: 'malformed JSON', contentType: 'application/json', body: '{"email":', code: 'validation_failed' },
  { name: 'an empty body', contentType: 'application/json', body: '', code: 'validation_failed' },
  {
    name: 'an oversize body',
    contentType: 'application/json',
    body: `"${'a'.repeat(300_000)}"`,
    code: 'payload_too_large',
  },
  {
    name: 'deep nesting',
    contentType: 'application/json',
    body: '['.repeat(50_000) + ']'.repeat(50_000),
    code: 'validation_failed',
  },
  {
    name: 'an unknown media type',
    contentType: 'application/xml',
    body: '<login/>',
    code: 'unsupported_media_type',
  },
])('$name returns $code', async ({ contentType, body, code }) => {
  const response = await fetch(`${server.apiUrl}/auth/login`, {
    method: 'POST',
    headers: { 'content-type': contentType },
    body,
  });

  expect(await response.json()).toEqual({ code, message: expect.any(String) });
});

test.each([
  { path: '/unknown', code: 'not_found' },
  { path: '/cards/%E0%A4%A', code: 'validation_failed' },
])('GET $path returns $code', async ({ path, code }) => {
  expect((await server.anonymous.get(path)).body).toEqual({ code, message: expect.any(String) });
});
