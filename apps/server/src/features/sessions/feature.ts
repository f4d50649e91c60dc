import { logoutSchema, refreshSchema, tokensSchema } from '@corporate-card/core/schemas/sign-in';
import { z } from 'zod';
import type { Feature } from '../../feature.ts';
import { refreshSession } from './refresh-session.ts';
import { deleteEndedSessions, signOut } from './revoke-sessions.ts';

export const sessionsFeature: Feature = {
  registerRoutes(api, context) {
    api.post(
      '/auth/refresh',
      { config: { access: 'public' }, schema: { body: refreshSchema, response: { 200: tokensSchema } } },
      (request) => refreshSession(context, api.jwt, request.body),
    );

    api.post(
      '/auth/logout',
      { config: { access: 'public' }, schema: { body: logoutSchema, response: { 204: z.undefined() } } },
      async (request, reply) => {
        await signOut(context, request.body.refreshToken);
        return reply.status(204).send();
      },
    );
  },
  schedules: [{ name: 'delete-ended-sessions', cron: '23 3 * * *', run: deleteEndedSessions }],
};
