import { refreshSchema, tokensSchema, verifySchema } from '@corporate-card/core/schemas/sign-in';
import cookie, { type CookieSerializeOptions } from '@fastify/cookie';
import { z } from 'zod';
import { DomainError } from '../../errors.ts';
import type { Feature } from '../../feature.ts';
import { SESSION_LIFETIME_MS } from '../sessions/create-session.ts';
import { refreshSession } from '../sessions/refresh-session.ts';
import { signOut } from '../sessions/revoke-sessions.ts';
import { verifySignInCode } from '../sign-in/challenges.ts';

const COOKIE_NAME = 'refresh_token';

/**
 * The sign-in routes for browsers, which keep the refresh token in a cookie. Each requires a JSON object
 * as its body: a form on another origin cannot send one, and a script there fails the CORS preflight.
 */
export const webSessionsFeature: Feature = {
  async registerRoutes(api, context) {
    await api.register(cookie);
    const cookieOptions: CookieSerializeOptions = {
      path: '/auth/web',
      httpOnly: true,
      sameSite: 'strict',
      secure: context.settings.webUrl.startsWith('https:'),
      maxAge: SESSION_LIFETIME_MS / 1000,
    };

    api.post(
      '/auth/web/verify',
      { config: { access: 'public' }, schema: { body: verifySchema, response: { 204: z.undefined() } } },
      async (request, reply) => {
        const { refreshToken } = await verifySignInCode(context, api.jwt, {
          ...request.body,
          platform: 'web',
        });
        return reply.setCookie(COOKIE_NAME, refreshToken, cookieOptions).status(204).send();
      },
    );

    api.post(
      '/auth/web/refresh',
      {
        config: { access: 'public' },
        schema: {
          body: refreshSchema.pick({ requestId: true }),
          response: { 200: tokensSchema.pick({ accessToken: true }) },
        },
      },
      async (request, reply) => {
        const refreshToken = request.cookies[COOKIE_NAME];
        if (!refreshToken) throw new DomainError('invalid_refresh_token', `Cookie ${COOKIE_NAME} is missing`);
        const tokens = await refreshSession(context, api.jwt, { ...request.body, refreshToken });
        return reply
          .setCookie(COOKIE_NAME, tokens.refreshToken, cookieOptions)
          .send({ accessToken: tokens.accessToken });
      },
    );

    api.post(
      '/auth/web/logout',
      { config: { access: 'public' }, schema: { body: z.object({}), response: { 204: z.undefined() } } },
      async (request, reply) => {
        const refreshToken = request.cookies[COOKIE_NAME];
        if (refreshToken) await signOut(context, refreshToken);
        return reply.clearCookie(COOKIE_NAME, cookieOptions).status(204).send();
      },
    );
  },
};
