import { WEB_PATHS } from '@corporate-card/core/web-paths';
import { expect, test } from 'vitest';
import { useTestServer } from '../support/server.ts';

const server = useTestServer({ servesWebApp: true });

test.each(Object.values(WEB_PATHS))('%s is a page under a strict policy, not an API route', async (path) => {
  const { status, headers } = await server.anonymous.get(path);

  expect(status).toBe(200);
  expect(headers.get('content-security-policy')).toMatch(
    /^default-src 'none'; script-src 'self'; style-src 'self';/,
  );
});

test('an unknown path is still a JSON error for an API client', async () => {
  expect(await server.anonymous.get('/cards-typo')).toMatchObject({
    status: 404,
    body: { code: 'not_found' },
  });
});

test('browsers cache an asset but not the page that names it', async () => {
  const page = await server.anonymous.get('/');
  const asset = await server.anonymous.get(/\/assets\/[\w-]+\.js/.exec(page.body.toString())[0]);

  expect(page.headers.get('cache-control')).toBe('no-store');
  expect(asset.headers.get('cache-control')).toBe('public, max-age=31536000, immutable');
});
