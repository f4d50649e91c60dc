import { existsSync } from 'node:fs';
import path from 'node:path';
import { WEB_PATHS } from '@corporate-card/core/web-paths';
import staticFiles from '@fastify/static';
import { StartupError } from '../errors.ts';
import type { Api } from './api.ts';

const BUILD_DIRECTORY = path.resolve(import.meta.dirname, '../../../web/dist');
const PAGE_PATHS: string[] = Object.values(WEB_PATHS);

const CONTENT_SECURITY_POLICY = [
  "default-src 'none'",
  "script-src 'self'",
  "style-src 'self'",
  "font-src 'self'",
  // Receipt images need the access token, so a script fetches them and shows them as blobs.
  "img-src 'self' blob:",
  "connect-src 'self'",
  "base-uri 'none'",
  "form-action 'none'",
  "frame-ancestors 'none'",
].join('; ');

/** Serves the built web app from the API's origin. Call it before `api.listen`. */
export async function serveWebApp(api: Api, buildDirectory = BUILD_DIRECTORY): Promise<void> {
  if (!existsSync(path.join(buildDirectory, 'index.html'))) {
    throw new StartupError(`${buildDirectory} has no index.html; run "npm run build --workspace apps/web"`);
  }
  await api.register(staticFiles, { root: buildDirectory, serve: false });
  const routeOptions = { config: { access: 'public' }, schema: { hide: true } } as const;

  // The name of an asset contains the hash of its content.
  api.get<{ Params: { name: string } }>('/assets/:name', routeOptions, (request, reply) =>
    reply.sendFile(request.params.name, path.join(buildDirectory, 'assets'), {
      maxAge: '1y',
      immutable: true,
    }),
  );

  // A browser gets the app's own "not found" page for an unknown path, and any other client the API's error.
  api.get<{ Params: { '*': string } }>('/*', routeOptions, (request, reply) => {
    const isPage = PAGE_PATHS.includes(`/${request.params['*']}`);
    if (!isPage && !request.headers.accept?.includes('text/html')) {
      reply.callNotFound();
      return reply;
    }
    return reply
      .status(isPage ? 200 : 404)
      .header('content-security-policy', CONTENT_SECURITY_POLICY)
      .sendFile('index.html', { cacheControl: false, etag: false, lastModified: false });
  });
}
